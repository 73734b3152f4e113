match /payments/{paymentId} {
  allow read: if isOwnerOrStaff();
}
