export const en = {
  title: 'Aqiqah & Qurban',
  kind: {
    aqiqah: 'Aqiqah',
    qurban: 'Qurban',
  },
  animal: {
    goat: 'Goat',
    sheep: 'Sheep',
    cow_share: 'Cow share (1/7)',
  },
  quantity: {
    goat_one: '1 goat',
    goat_other: '{{count}} goats',
    sheep_one: '1 sheep',
    sheep_other: '{{count}} sheep',
    cow_share_one: '1 cow share',
    cow_share_other: '{{count}} cow shares',
  },
  status: {
    paid: 'Paid',
    performed: 'Performed',
    proof_sent: 'Proof sent',
  },
  eid: 'Eid al-Adha {{year}}\u00A0AH',
  completePayment: 'Complete the payment',
  guidance: {
    aqiqahTitle: 'In thanks for a child',
    aqiqah:
      'Offered after the birth, best on the seventh day. It can be done later, and adults may offer their own.',
    qurban:
      'Performed after the Eid prayer, on 10 to 13 Dhul Hijjah. Eid is expected on {{date}}; the moon sighting may move it by a day.',
    aqiqahCount: 'The sunnah is two for a boy and one for a girl. One for a boy is also valid.',
    qurbanCount: 'A goat or sheep is one share. A cow has seven shares.',
    aqiqahCowShare:
      "A cow share is a valid Aqiqah in the Shafi'i and Hanafi schools, but not in the Maliki or Hanbali.",
  },
  form: {
    kind: 'Type',
    animal: 'Animal',
    unitPrice: '{{price}} each',
    countSection: 'How many',
    child: 'Who the Aqiqah is for',
    boy: 'For a boy',
    girl: 'For a girl',
    animalCount: 'Animals',
    shareCount: 'Shares',
    beneficiaries: 'On behalf of',
    name: 'Name {{number}}',
    nameHelp: {
      aqiqah: "The child's full name.",
      qurban:
        'One name for each share. A goat or sheep may be for a household, such as "Ahmad and family".',
    },
    addName: 'Add another name',
    removeName: 'Remove name {{number}}',
    tooManyBeneficiaries: 'Each name needs its own animal or share. Add one, or remove a name.',
    summary: 'Your order',
    total: 'Total',
    proofHelp: 'Proof is sent to the email you sign in with.',
    quoteChanged:
      "The price or the Eid has changed. Check your order, and your phone's date, then pay again.",
    unavailable: 'No animals are available now',
    unavailableHelp: 'Please come back soon.',
  },
  order: {
    title: 'Your order',
    progress: 'Progress',
    toPerform: 'To be performed',
    proofToSend: 'Proof to be sent',
    recordedAt: 'Recorded {{moment}}',
    expectedFrom: 'Expected from {{date}}',
    occasion: 'For',
    expired: 'This order can no longer be paid',
    expiredHelp: 'Its price, its animal or its Eid is no longer on offer.',
    orderAgain: 'Make a new order',
  },
  queue: {
    aqiqah: 'Aqiqah to do',
    qurban: 'Qurban to do',
    proofDue: 'Proof to send',
    completed: 'Completed',
    empty: 'No order is at this step.',
    contactEmail: 'Send proof to',
    action: {
      performed: 'Mark as performed',
      proof_sent: 'Mark proof as sent',
    },
    note: {
      performed: 'Note (optional)',
      proof_sent: 'How the proof was sent',
    },
    noteHelp: 'The person who ordered will see this.',
    qurbanConfirm:
      'Record this only if it was performed after the Eid prayer, on 10 to 13 Dhul Hijjah.',
    outOfSeason: 'This Qurban can be recorded only from {{date}} to the end of Dhul Hijjah.',
    refund: 'Cancel and refund',
    refundConfirm:
      "The order won't be performed, and its payment goes back in full. This can't be undone.",
  },
  prices: {
    title: 'Animal prices',
    help: 'Paid orders keep their price. An unpaid order at an old price must be made again.',
    price: 'Price',
    active: 'Available to order',
    inactive: 'Not on offer',
    saved: 'Price saved.',
  },
};
