// Removes what Hermes lacks from this JavaScript realm.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat'].includes(name)) delete Intl[name];
}
