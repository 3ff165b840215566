export default {
  previousMonth: 'पिछला महीना',
  nextMonth: 'अगला महीना',
  dayWithNote: '{{date}}, {{note}}',
};
