import { expect, test } from 'vitest';
import { isGarbled } from './garbled.ts';

const REAL = `Coiffure Élégance|Cut – “Go”|Cut‘n’Go|Rock’n’Roll|Šaša|¡Ándale!|¿Él?|Café® 2ª planta|Calle 5, 1º izq.|Nº 12|Hääyö|SÃO JOÃO
  |Þýðing|Café´s|£10 Cuts|Shop ½, 20 m²|Salon Łódź|Tóc Đẹp Việt|渋谷①番街店 ※２Ｆ|ｻﾛﾝ ｼﾌﾞﾔ|“Œuvre”|L’Œil d’Or|A–Z • Hair…|Why??|Üçışık|»Überall«|D´Élite|Żółć|Źdźbło|Šťastný|Gdańsk|Žilina|Õismäe|GYŐR|Užice|Bacău`;
const GARBLED = `CafÃ©|æ¸‹è°·|Joeâ€™s|“Œ‹ž|’r‘Ü|”~“c|³´É|Ñàëîí|£ódŸ|D³uga|¥x¥_¨®¯¸©±|縺ｮ|ł´É|ĽĚŢÔ|Źa’J|Ńŕëîí|Óôà|ÂÀÞ|¥x¥_|A Coruńa|Săo Paulo|Ĺrhus|CafŽ|ZŸrich|JoeÕs|????|a\uFFFDb`;
const each = (list) => list.split('|').map((text) => text.trim());

test('names as people write them pass, and text in the wrong encoding does not', () => {
  expect(each(REAL).filter(isGarbled)).toEqual([]);
  expect(each(GARBLED).filter((text) => !isGarbled(text))).toEqual([]);
});
