/** Words that occur in any salon's questions, and say neither what one is about nor that it is off topic. */
export const stopWords = `
a able about actually after afternoon all already also always am an and any anyone are as ask at automatic
automatically away be because been being best but by call came can cannot cant choose code come coming
could desk did do does doesnt doing done dont down each either else email end even evening every everyone
few first five for four free from front full get getting go going got guess had hair happen has have he
hello help her here hey hi him his how i id if im in instead into is isnt it its ive just kavua keep know
let like ll lot many me mom month more morning most much my need next no not now of off ok on once one
only or our out over own per pick please possible really right same she shes should shouldnt so some
something start still sure take tell than thanks that thats the their them then there these they thing this
those three to told tomorrow too took turn until up us very want was way we were what whats when where
which while who whole why will with without wont work would year yet you your
אבל או אוטומטי אולי אומר אותה אותו אותי אותם אותן אז אחד אחר אחרי אחת איזה איזו איך אילו אין איפה איש איתה
איתו אל אליה אליו אליי אם אמר אנחנו אני אפשר אפשרות אצל אצלי את אתה בא באה באים בבקשה בדיוק בוא בוקר ביקש
בלי בעוד בשביל גם דבר דרך היה היו היי הייתה הכול הכי הכל הוא היא הם הן התקשר זאת זה זו חודש חייבת ידע יודע
יוכל יותר יכול יש כבר כדי כולם כי כיצד כל כמו לא לאן לדעת לה להם להן לו לי למה לנו לעשות לקבל לקחת לשים לתת
מבקש מה מחר מי מייל מקבל מקום משהו מתי נותן עבודה עד עדיין עכשיו על עליה עם ערב עושה עשה עשיתי עשר עשרים פה
פחות פעם צריך רוצה שיהיה שיער של שלה שלהם שלו שלום שלי שלנו שנה תודה תוכל
`;
