match /imamSchedules/{scheduleId} {
  allow read: if true;
}
