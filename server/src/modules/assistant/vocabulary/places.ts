/** Places whose Arabic and English names are translations, so that their sounds do not match. */
export const SAME_PLACES: readonly (readonly string[])[] = [
  ['West Bay', 'الخليج الغربي'],
  ['Pearl', 'اللؤلؤة', 'لولوة'],
  ['Airport', 'المطار'],
  ['Old Airport', 'المطار القديم', 'المطار العتيق'],
  ['Industrial Area', 'المنطقة الصناعية', 'الصناعية'],
  ['Education City', 'المدينة التعليمية'],
  ['Mall of Qatar', 'قطر مول'],
  ['Downtown', 'وسط المدينة'],
  ['Old Port', 'الميناء القديم'],
  ['Salwa Road', 'طريق سلوى'],
];

/** Words in a name that say too little to stand for it without asking. */
export const COMMON_NAME_WORDS = `doha qatar mall city centre center west east north south new old bay souq street road
  tower towers park plaza gate port area main central house cafe kitchen grill market hotel beach bin abu umm
  الدوحة قطر مول مدينة خليج غربي شرقي شمال جنوب جديد قديم سوق شارع طريق برج حديقة منطقة رئيسي بيت دار مقهى مطبخ بن أبو أم`;

/** Words that a name is the same without. */
export const ARTICLES = 'the al el and of ال و';

/** How Latin spellings of a name come out in Arabic letters, as regular expressions. Longer spellings first. */
export const SOUNDS: Readonly<Record<string, string>> = {
  sh: 'ش',
  ch: '(?:تش|ش|ك|ج)',
  kh: 'خ',
  gh: 'غ',
  th: '[ثذت]',
  dh: '[ظضذ]',
  ph: 'ف',
  ck: 'ك',
  a: '[اع]{0,2}',
  e: '[يا]?',
  i: 'ي?',
  o: 'و?',
  u: '[وا]?',
  y: 'ي',
  w: 'و',
  b: 'ب',
  c: '[كس]',
  d: '[دض]',
  f: 'ف',
  g: '[جغق]',
  h: '[هح]',
  j: 'ج',
  k: '[كق]',
  l: 'ل',
  m: 'م',
  n: 'ن',
  p: 'ب',
  q: 'ق',
  r: 'ر',
  s: '[سصز]',
  t: '[تط]',
  v: 'ف',
  x: 'كس',
  z: '[زظ]',
};
