import { alarmTexts } from "../resources/alarm-texts";

const MAX_HINT_LENGTH = 30;
const texts = Object.values(alarmTexts);

it("has only hints that fit the banner", () => {
  expect(texts.filter(({ hint }) => hint.length > MAX_HINT_LENGTH)).toEqual([]);
});

it("gives two to four actions for every alarm", () => {
  expect(texts.filter(({ actions }) => actions.length < 2 || actions.length > 4)).toEqual([]);
});
