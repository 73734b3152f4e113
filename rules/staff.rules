match /auditLog/{entryId} {
  allow read: if isStaff();
}
