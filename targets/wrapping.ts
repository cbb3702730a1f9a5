/** A widget's lines are so short that they would often part "11 am" or "40 min". */
export const keepTimesWhole = (text: string) => text.replace(/(\d) (am|pm|min)\b/g, '$1\u00A0$2');
