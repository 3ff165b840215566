export default {
  title: 'फ़ोटो',
  position: 'फ़ोटो {{position}} / {{total}}',
  previous: 'पिछली फ़ोटो',
  next: 'अगली फ़ोटो',
  close: 'बंद करें',
};
