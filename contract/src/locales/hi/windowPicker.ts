export default {
  placeholder: 'तारीख और समय चुनें',
  fieldName: '{{label}}: {{value}}',
  clear: 'तारीख हटाएँ',
  chooseDate: 'तारीख चुनें',
  changeDate: 'तारीख बदलें',
  chooseTime: '{{day}}, भारतीय समय',
  morning: 'सुबह',
  afternoon: 'दोपहर से शाम',
  evening: 'शाम से रात',
  night: 'उसी दिन तड़के',
};
