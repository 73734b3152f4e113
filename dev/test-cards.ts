/** The card numbers that the local gateway accepts as input, by their result. */
export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
};
