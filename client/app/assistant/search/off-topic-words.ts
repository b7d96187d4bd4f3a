/** Subjects that no article covers. They tell "cancel my flight" from "cancel my appointment". */
export const offTopicWords = `
weather rain snow forecast temperature sunny storm earthquake
recipe cook bake boil fry cake bread pasta pizza sushi burger soup salad chicken rice egg dinner breakfast
restaurant food hummus falafel shakshuka wine beer coffee calorie diet supermarket grocery
flight hotel airport airline airbnb bus taxi uber train ticket passport traffic beach cruise
car tyre engine fuel petrol bike motorcycle garage mechanic driving
football soccer basketball tennis game league championship olympics gym workout yoga pilates marathon
movie film tv netflix spotify youtube song music concert guitar piano novel poem joke horoscope lottery
news election president minister government war capital population army court lawyer divorce university exam
homework essay math planet moon universe
bitcoin crypto dollar euro mortgage loan invest pension atm electricity rent apartment landlord
laptop printer battery bluetooth windows chrome gmail amazon ebay aliexpress wolt waze python javascript
fridge oven dishwasher laundry sofa sink faucet toilet plumber electrician bulb garden plant flower
dog cat puppy pet vet headache fever flu toothache hospital pharmacy shoes jeans dress girlfriend boyfriend
dandruff acne wrinkle frizzy trendy fashion hairstyle
מזג אוויר גשם שלג תחזית טמפרטורה
מתכון בשל מבשל אפות אופים עוגה עוגיות לחם פסטה פיצה סושי המבורגר מרק סלט עוף אורז ביצה ארוחה מסעדה חומוס
פלאפל שקשוקה שניצל בירה קפה קלוריות דיאטה משקל סופרמרקט
טיסה מלון צימר תעופה נתבג אוטובוס מונית רכבת ויזה דרכון פקקים חוף
רכב אוטו מכונית גלגל צמיג פנצר דלק אופניים מוסך טסט נהיגה רישיון
כדורגל כדורסל טניס משחק ליגה מונדיאל אליפות מכבי הפועל ניצח כושר יוגה פילאטיס ריצה
סרט קולנוע טלוויזיה נטפליקס ספוטיפיי יוטיוב מוזיקה הופעה גיטרה בדיחה סיפור הורוסקופ לוטו אירוויזיון
בחירות נשיא ממשלה כנסת מלחמה צבא גירושין אוניברסיטה מבחן בגרות ירח יקום עירייה ארנונה משרד לאומי
ביטקוין קריפטו דולר יורו משכנתא הלוואה ריבית מניות בורסה השקעה כספומט חשמל שכירות דירה
מדפסת סוללה בלוטות אמזון אליאקספרס וולט ווייז פייתון
מקרר תנור מזגן מדיח כביסה ספה כיור אינסטלטור חשמלאי נורה גינה עציץ פרחים
כלב חתול וטרינר כואב כאב שפעת מרקחת נעליים שמלה
קשקשים אקנה קמטים נשירה טרנד אופנה
`;
