/** Words that say nothing about a question's subject. */
export const stopWords = `
a about after all also am an and any are as at be been but by can cant could did do does doesnt dont for
from get go got had has have he help her here him his how i if im in into is it its just kavua let me my
need no not now of off on one or our out please she should so some than that the their them then there
they this to up us want was way we what whats when which who why will with would you your
אבל או אותה אותו אותם אז אחרי איזה איך אין אל אליו אם אנחנו אני אפשר אצלי את אתה בבקשה גם הוא היא הם הן
זה זאת זו יכול יכולה יש כבר כדי כי כיצד כל לא לה להם לו לי לנו למה מה מי מתי עד על עם עכשיו עושה עושים
לעשות צריך צריכה רוצה של שלה שלו שלי שלנו
`;
