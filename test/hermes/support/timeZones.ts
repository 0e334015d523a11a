export const TIME_ZONES = [
  'UTC',
  'Etc/GMT+5',
  'America/New_York',
  'America/Los_Angeles',
  'America/Phoenix',
  'Europe/London',
  'Europe/Paris',
  'Africa/Lagos',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Pacific/Auckland',
  // Rules that are newer than Node 20's own
  'America/Vancouver',
  'America/Winnipeg',
  'Africa/Casablanca',
  // Old and new names of one zone
  'Asia/Calcutta',
  'Asia/Kolkata',
  'Europe/Kiev',
  'Europe/Kyiv',
  'America/Godthab',
  'America/Nuuk',
  'US/Eastern',
  // Offsets or DST steps that are not whole hours
  'America/St_Johns',
  'Asia/Kathmandu',
  'Asia/Tehran',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  // DST that is negative or starts at midnight, and a skipped day
  'Europe/Dublin',
  'America/Santiago',
  'America/Sao_Paulo',
  'Atlantic/Azores',
  'Pacific/Apia',
  'Pacific/Kiritimati',
];

export const NON_IANA_NAMES = ['PST', 'ist', 'SystemV/EST5', 'US/Pacific-New', '+05:30', 'Mars/Olympus+05', ''];
