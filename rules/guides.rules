function isGuide(uid) {
  return isUser(uid) && hasRole('mutawwif');
}

function isValidGuideProfile(guide) {
  return isText(guide.name, 1, 80)
    && isText(guide.bio, 1, 600)
    && isInt(guide.dailyRateCents, 1000, 500000)
    && guide.awaitingReview == !guide.verified
    && guide.languages is list
    && guide.languages.size() >= 1
    && guide.languages.size() == guide.languages.toSet().size()
    && guide.languages.hasOnly(['ms', 'id', 'en', 'ar', 'jv', 'su', 'ur', 'ta', 'zh', 'th']);
}

match /mutawwifs/{uid} {
  // A missing document is readable, so that a stale link resolves to "not found".
  allow read: if resource == null || resource.data.verified == true || isUser(uid) || isStaff();
  allow create: if isGuide(uid)
    && request.resource.data.keys().hasOnly([
      'profileId', 'name', 'bio', 'languages', 'dailyRateCents', 'awaitingReview',
      'currency', 'verified', 'rating', 'reviewCount', 'freeRanges'
    ])
    && isValidGuideProfile(request.resource.data)
    && request.resource.data.profileId == uid
    && request.resource.data.currency == 'MYR'
    && request.resource.data.verified == false
    && request.resource.data.rating == 0
    && request.resource.data.reviewCount == 0
    && request.resource.data.freeRanges == [];
  allow update: if isGuide(uid)
    && changesOnly(['name', 'bio', 'languages', 'dailyRateCents', 'awaitingReview'])
    && isValidGuideProfile(request.resource.data);
}

match /guideContacts/{uid} {
  allow read: if isUser(uid) || isStaff();
  allow create, update: if isGuide(uid)
    && request.resource.data.keys().hasOnly(['phone'])
    && request.resource.data.phone.matches('[+][1-9][0-9]{7,14}');
}

// Guides write through the setAvailability call, which also updates mutawwifs/{uid}.freeRanges.
match /availability/{dayId} {
  allow read: if true;
}

match /reviews/{bookingId} {
  allow read: if true;
}

match /bookings/{bookingId} {
  allow get: if resource == null && request.auth != null;
  allow read: if isUser(resource.data.profileId) || isGuide(resource.data.mutawwifId) || isStaff();
}
