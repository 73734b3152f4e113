match /haramainUpdates/{updateId} {
  allow read: if true;
}
