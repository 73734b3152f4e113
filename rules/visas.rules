match /visaFees/{feeId} {
  allow read: if true;
}

match /visaApplications/{applicationId} {
  function isValidDraft(draft) {
    return draft.keys().hasOnly([
        'profileId', 'tripId', 'travellerNumber', 'arrival', 'departure', 'fullName', 'status', 'createdAt'
      ])
      && isUser(draft.profileId)
      && draft.status == 'draft'
      && isText(draft.tripId, 1, 128)
      && isInt(draft.travellerNumber, 1, 100)
      && isDate(draft.arrival)
      && isDate(draft.departure)
      && draft.arrival < draft.departure
      && isText(draft.fullName, 0, 500)
      && isInt(draft.createdAt, 0, 4102444800000);
  }

  function getApplicationPath() {
    return /databases/$(database)/documents/visaApplications/$(applicationId);
  }

  function canReadApplication(application) {
    return isUser(application.profileId) || (application.status != 'draft' && isStaff());
  }

  function isValidPassport(passport) {
    return passport.keys().hasOnly(['passportNo', 'nationality', 'passportExpiry'])
      && isText(passport.passportNo, 0, 500)
      && isText(passport.nationality, 0, 2)
      && (passport.passportExpiry == '' || isDate(passport.passportExpiry));
  }

  // 933336 base64 characters encode 700 KB.
  function isValidPhoto(photo) {
    return photo.keys().hasOnly(['jpegBase64']) && isText(photo.jpegBase64, 1, 933336);
  }

  allow read: if canReadApplication(resource.data);
  allow create: if isValidDraft(request.resource.data);
  allow update: if isValidDraft(request.resource.data)
    && changesOnly(['fullName', 'arrival', 'departure']);

  // Clients cannot delete an application, because its attachments would be orphaned.
  match /attachments/{attachmentId} {
    allow read: if canReadApplication(get(getApplicationPath()).data);
    allow create, update: if isValidDraft(getAfter(getApplicationPath()).data)
      && (
        (attachmentId == 'passport' && isValidPassport(request.resource.data))
        || (attachmentId in ['passportPhoto', 'portrait'] && isValidPhoto(request.resource.data))
      );
  }
}
