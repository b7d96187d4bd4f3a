/** Words that form a question and say nothing about its subject. */
export const stopWords = `
a an and are can could did do does for how i im in is it me my need of on please that the there this to
want way what whats where you
איך איפה אני אפשר את בבקשה האם זה יש כיצד לי מה ניתן עושים על צריך צריכה רוצה של שלי
`;
