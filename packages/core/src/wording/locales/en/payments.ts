export const payments = {
  settled: '{{settled}} of {{payers}} paid',
  stillToPay: 'Still to pay:',
};
