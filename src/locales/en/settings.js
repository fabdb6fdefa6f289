export const settings = {
  about: '{{kind}} · Prices in {{currency}}',
};
