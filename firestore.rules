rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever no rule allows is denied. The server writes through the Admin SDK, past these.

    function profilePath() {
      return /databases/$(database)/documents/profiles/$(request.auth.uid);
    }

    // A token outlives its deleted account, so the Profile must still exist.
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid && exists(profilePath());
    }

    function hasRole(role) {
      return request.auth != null && exists(profilePath()) && get(profilePath()).data.role == role;
    }

    function isStaff() {
      return hasRole('staff');
    }

    function isOwnerOrStaff() {
      return isUser(resource.data.profileId) || isStaff();
    }

    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isInt(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    match /profiles/{uid} {
      // Its owner may see that it is gone, which tells their other phones of a deletion.
      allow read: if request.auth != null && (request.auth.uid == uid || isStaff());
      allow update: if isUser(uid)
        && changesOnly(['displayName', 'locale', 'prayerMethod'])
        && isText(request.resource.data.displayName, 1, 80)
        && request.resource.data.locale in ['system', 'en', 'ms', 'id']
        && request.resource.data.prayerMethod in [
          'auto', 'mwl', 'ummAlQura', 'jakim', 'isna', 'kemenag', 'muis', 'diyanet', 'egypt', 'karachi'
        ];
    }

    match /payments/{paymentId} {
      allow read: if isOwnerOrStaff();
    }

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
      allow get: if isMissingOrder();
      allow read: if isUser(resource.data.profileId) || isGuide(resource.data.mutawwifId) || isStaff();
    }

    match /imamSchedules/{scheduleId} {
      allow read: if true;
    }

    match /insurancePlans/{planCode} {
      allow read: if true;
    }

    match /insurancePolicies/{policyId} {
      allow read: if isOwnerOrStaff();
    }

    match /auditLog/{entryId} {
      allow read: if isStaff();
    }

    // Only a trip's owner reads or writes it. Limits repeat those in core/src/trip/types.ts.
    // Clients never delete: they write a tombstone, which other devices then receive.

    function isClockOrNull(value) {
      return value == null || (value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]'));
    }

    function isCodeOrNull(value) {
      return value == null || isText(value, 1, 40);
    }

    function isCodeList(value, maxCount) {
      return value is list && value.size() <= maxCount && value.join('').size() <= maxCount * 40;
    }

    // Devices query by `updatedAt`, so it must be the server's time.
    function hasSyncFields(data, documentId) {
      return data.id == documentId && data.updatedAt == request.time;
    }

    function isTombstone(data, keys) {
      return data.keys().hasOnly(keys) && data.removed == true;
    }

    match /trips/{tripId} {
      function isValidTrip(data) {
        return data.keys().hasOnly([
            'id', 'profileId', 'updatedAt', 'plannedAt', 'arrival', 'departure', 'meccaNights',
            'medinaNights', 'pace', 'travellers', 'firstCity', 'party', 'limitedWalking',
            'landingTime', 'takeoffTime', 'arrivalAirport', 'departureAirport', 'transport'
          ])
          && data.plannedAt is int
          && isDate(data.arrival) && isDate(data.departure)
          && isInt(data.meccaNights, 1, 90) && isInt(data.medinaNights, 0, 90 - data.meccaNights)
          && parseDate(data.departure) - parseDate(data.arrival)
            == duration.value(data.meccaNights + data.medinaNights, 'd')
          && data.pace in ['relaxed', 'standard', 'intensive']
          && isInt(data.travellers, 1, 50)
          && data.firstCity in ['mecca', 'medina']
          && data.get('party', 'both') in ['both', 'men', 'women']
          && data.get('limitedWalking', false) is bool
          && isClockOrNull(data.get('landingTime', null))
          && isClockOrNull(data.get('takeoffTime', null))
          && data.get('arrivalAirport', null) in [null, 'jeddah', 'medina']
          && data.get('departureAirport', null) in [null, 'jeddah', 'medina']
          && data.get('transport', null) in [null, 'road', 'train'];
      }

      function parseDate(value) {
        return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
      }

      function isValidTripWrite(data) {
        return isUser(data.profileId) && hasSyncFields(data, tripId)
          && (isTombstone(data, ['id', 'profileId', 'removed', 'updatedAt']) || isValidTrip(data));
      }

      function isOwnedLiveTrip(trip) {
        return isUser(trip.profileId) && !('removed' in trip);
      }

      function canAccessChildren() {
        return isOwnedLiveTrip(get(/databases/$(database)/documents/trips/$(tripId)).data);
      }

      allow read: if isUser(resource.data.profileId);
      allow create: if isValidTripWrite(request.resource.data);
      allow update: if isOwnedLiveTrip(resource.data) && isValidTripWrite(request.resource.data);

      match /items/{itemId} {
        function isValidItem(data) {
          return data.keys().hasOnly([
              'id', 'tripId', 'updatedAt', 'plannedAt', 'day', 'order', 'kind', 'city', 'time',
              'dayOffset', 'minutes', 'menTime', 'title', 'note', 'activity', 'riteId', 'placeId',
              'prayersThere', 'reasons', 'origin', 'timeEdited', 'pinnedDate', 'done', 'deleted'
            ])
            && data.tripId == tripId
            && data.get('plannedAt', 0) is int
            && (data.day == null || isInt(data.day, 1, 91))
            && data.order is number
            && isText(data.kind, 1, 40)
            && data.city in ['mecca', 'medina']
            && isClockOrNull(data.time) && isClockOrNull(data.menTime)
            && data.dayOffset in [-1, 0, 1]
            && isInt(data.minutes, 0, 720)
            && isText(data.title, 0, 80) && isText(data.note, 0, 500)
            && isCodeOrNull(data.activity) && isCodeOrNull(data.riteId) && isCodeOrNull(data.placeId)
            && isCodeList(data.prayersThere, 5) && isCodeList(data.reasons, 6)
            && data.origin in ['generated', 'edited', 'added']
            && (data.pinnedDate == null || isDate(data.pinnedDate))
            && data.timeEdited is bool && data.done is bool && data.deleted is bool;
        }

        allow read: if canAccessChildren();
        allow create, update: if canAccessChildren() && hasSyncFields(request.resource.data, itemId)
          && (isTombstone(request.resource.data, ['id', 'removed', 'updatedAt'])
            || isValidItem(request.resource.data));
      }

      match /checklist/{entryId} {
        allow read: if canAccessChildren();
        allow create, update: if canAccessChildren() && hasSyncFields(request.resource.data, entryId)
          && entryId in ['passport', 'vaccination', 'nusuk', 'ihram']
          && request.resource.data.keys().hasOnly(['id', 'done', 'updatedAt'])
          && request.resource.data.done is bool;
      }
    }

    match /haramainUpdates/{updateId} {
      allow read: if true;
    }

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
  }
}
