import { test } from "./fixtures";

test("the horoscope of a new account", async ({ app, user, captureScreen }) => {
  await app.launch({ user });
  await app.pressButton("الأبراج");
  await captureScreen("horoscope-no-date");
  await app.pressButton("إضافة تاريخ ميلادي");
  await app.pressInSheet("تم");
  await captureScreen("horoscope-no-relationship");
});

test("the horoscope with relationships", async ({ app, user, captureScreen }) => {
  await user.callApi("PATCH", "/me", { birthDate: "1995-10-01" });
  await user.createRelationship({
    name: "أم عبدالرحمن جارتنا في الحي القديم Salma",
    birthDate: "1970-10-05",
  });
  await user.createRelationship();
  await user.createRelationship({
    name: "فيصل",
    grammaticalGender: "male",
    birthDate: "1993-08-02",
  });
  await app.launch({ user });
  await app.pressButton("الأبراج");
  await captureScreen("horoscope-pairing");
  await app.pressControl("radio", /نورة/);
  await captureScreen("horoscope-no-their-date");
  await app.pressControl("radio", /Salma/);
  await captureScreen("horoscope-longest");
  await app.pressButton(/برجك/);
  await captureScreen("horoscope-sign");
});
