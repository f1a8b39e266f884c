import { expect, test } from 'vitest';
import { isDoubtful } from './doubtful.ts';
import { isGarbled } from './garbled.ts';

const each = (list) => list.split('|').map((text) => text.trim());

function sorts(isBad, good, bad) {
  expect(each(good).filter(isBad)).toEqual([]);
  expect(each(bad).filter((text) => !isBad(text))).toEqual([]);
}

test('names in any language pass, and runs of symbols do not', () =>
  sorts(
    isGarbled,
    `Coiffure Élégance|Cut – “Go”|Cut‘n’Go|Rock’n’Roll|Šaša|¡Ándale!|¿Él?|Café® 2ª planta|Calle 5, 1º izq.|Nº 12|Hääyö|SÃO JOÃO
      |Þýðing|Café´s|£10 Cuts|Shop ½, 20 m²|Salon Łódź|Tóc Đẹp Việt|渋谷①番街店 ※２Ｆ|ｻﾛﾝ ｼﾌﾞﾔ|“Œuvre”|L’Œil d’Or|A–Z • Hair…|Why??
      |Üçışık|»Überall«|D´Élite|Żółć|Źdźbło|Šťastný|Gdańsk|Žilina|Õismäe|GYŐR|Užice|Bacău|ŽĎÁR|NOVÉ ŘÍŠE|Příšťpo|Ĺubica`,
    `CafÃ©|æ¸‹è°·|Joeâ€™s|³´É|Ñàëîí|£ódŸ|D³uga|¥x¥_¨®¯¸©±|縺ｮ|Ŷϼ|????|a\uFFFDb|\u032F¼`,
  ));

test('a guess at Windows-1252 stands only for spellings that no other code page explains', () =>
  sorts(
    (text) => isDoubtful(text, 'Windows-1252'),
    'Café Müller|Crème|Château|Besançon|A Coruña|São João|Århus|København|Città|Joe’s|L’Atelier|Cut – “Go”|£10|Nº 12',
    'Plzeò|Dvoøák|Poznañ|Gyõr|Èakovec|Ýzmir|Rîga|Braºov|£ódŸ|CafŽ|ZŸrich|JoeÕs|Espa–a|Straáe|“Œ‹ž|’r‘Ü|”~“c|Óôà|ÂÀÞ',
  ));

test('a guess at Shift_JIS does not stand for a kanji inside a Latin word', () =>
  sorts(
    (text) => isDoubtful(text, 'SHIFT_JIS'),
    '東京|堺|ｶｯﾄﾊｳｽ渋谷店|QBhouse渋谷|Hair＆Make　駅前店|A棟 2F|Cut・Go（北口）',
    'Pont-H饕ert|ﾉvian|Pom痙|Pl馘駘iac|ﾟ蔆ﾇ',
  ));
