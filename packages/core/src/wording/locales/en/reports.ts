export const reports = {
  rank: 'Rank',
  player: 'Player',
  shirtNumber: 'Shirt number',
  playerId: 'Player ID',
  date: 'Date',
  description: 'Description',
  category: 'Category',
  amount: 'Amount',
  currency: 'Currency',
};
