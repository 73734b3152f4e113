match /insurancePlans/{planCode} {
  allow read: if true;
}

match /insurancePolicies/{policyId} {
  allow read: if isOwnerOrStaff();
}
