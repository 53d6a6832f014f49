export const PAST = 'ماضي|ماضية|فائت|فائتة|فات|سابق|سابقة|منصرم|طاف|راح';
export const THAT = 'اللي|الي|الذي|التي';
export const THIS = 'هذا|هذه|هذي|هاذا|هاذي|ذا';
export const WEEK = 'أسبوع|سبوع';
