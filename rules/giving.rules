// Lets a signed-in user tell a bad link from an order that is not theirs.
function isMissingOrder() {
  return request.auth != null && resource == null;
}

match /causes/{causeId} {
  allow read: if true;
}

match /animalPrices/{animal} {
  allow read: if true;
}

match /givingTotals/{uid} {
  allow get: if isUser(uid) || isStaff();
}

match /donations/{donationId} {
  allow get: if isMissingOrder();
  allow read: if isOwnerOrStaff();
}

match /sacrificeOrders/{orderId} {
  allow get: if isMissingOrder();
  allow read: if isOwnerOrStaff();
}

match /duaRequests/{duaRequestId} {
  function isNewDua(dua) {
    return isUser(dua.profileId)
      && duaRequestId.matches('[A-Za-z0-9_-]{1,128}')
      && dua.keys().hasOnly([
        'profileId', 'recipientName', 'intention', 'donationId', 'status', 'recitedAt', 'createdAt'
      ])
      && isText(dua.recipientName, 1, 40)
      && isText(dua.intention, 1, 300)
      && dua.donationId == null
      && dua.status == 'submitted'
      && dua.recitedAt == null
      && dua.createdAt == request.time;
  }

  allow get: if isMissingOrder();
  allow read: if isOwnerOrStaff();
  allow create: if isNewDua(request.resource.data);
  // The app resends the same document after a timeout, when the first write may have arrived.
  allow update: if isNewDua(request.resource.data) && changesOnly(['createdAt']);
}
