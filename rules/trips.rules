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
