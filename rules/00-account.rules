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
