export const calendarFeed = {};
