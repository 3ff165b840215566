export default {
  deleted: 'हटाया गया यूज़र',
};
