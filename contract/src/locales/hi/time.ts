export default {
  'period.beforeDawn': 'तड़के',
  'period.morning': 'सुबह',
  'period.afternoon': 'दोपहर',
  'period.evening': 'शाम',
  'period.night': 'रात',
  'period.pastMidnight': 'रात',
  time: '{{period}} {{hour}}:{{minutes}} बजे',
  window: '{{period}} {{from}}–{{to}} बजे',
  windowAcrossPeriods: '{{fromPeriod}} {{from}} से {{toPeriod}} {{to}} बजे',
};
