import { expect, test } from 'vitest';
import { doubtfulText } from './doubtful.ts';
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
      |Üçışık|»Überall«|D´Élite|Żółć|Źdźbło|Šťastný|Gdańsk|Žilina|Õismäe|GYŐR|Užice|Bacău|ŽĎÁR|NOVÉ ŘÍŠE|Příšťpo|Ĺubica|Ka‘a‘awa
      |Cut–n–Go|Hair•N•Go|Kɔɔ Barbers|ʜᴀɪʀ ʙʏ ᴊᴏ|Əş|Üç|Şiş 2|20 м²`,
    `CafÃ©|æ¸‹è°·|Joeâ€™s|³´É|Ñàëîí|£ódŸ|D³uga|¥x¥_¨®¯¸©±|縺ｮ|“Œ‹ž“X|Ŷϼ|????|a\uFFFDb|\u032F¼
      |ɴ¼|˧ͧĮ|˺ȼ|Ŷɸ|˼Դ|ĹȪĮ|ȬȨʿ 1-2|\x1B$B=BC+E9\x1B(B|\x0E0-32\x0F|Caf\x1A`,
  ));

const aloneIn = (encoding) => (text) => Boolean(doubtfulText(`name\n${text}\n`, encoding)?.test(text));

test('a guess at Windows-1252 stands only for spellings that no other code page explains', () =>
  sorts(
    aloneIn('Windows-1252'),
    `Café Müller|Crème Café|Château Hébert|A Coruña|São João|København|Joe’s|L’Atelier Doré|Cut – “Go”|£10|Nº 12
      |Mühlhäuser Straße|Élégance|CAFÉ`,
    `Plzeò|Dvoøák|Poznañ|Gyõr|Èakovec|Ýzmir|Rîga|Braºov|£ódŸ|CafŽ|ZŸrich|JoeÕs|Espa–a|Straáe|“Œ‹ž|’r‘Ü|”~“c|Óôà|ÂÀÞ
      |Przemêt|Gen’s|Beráen|Z\u00A0rate|RIVIéRES|SOFÖA|Väru|Nataça|Podolské Nábø.|Éö`,
  ));

test("a guess at Shift_JIS stands only with the words of a store's name or address", () =>
  sorts(
    aloneIn('SHIFT_JIS'),
    '東京都|堺市|ｶｯﾄﾊｳｽ渋谷店|QBhouse渋谷区|Hair＆Make　駅前店|カットハウス A棟 2F|Cut・Go（北口店）',
    'Pont-H饕ert|ﾉvian|Pom痙|Pl馘駘iac|ﾟ蔆ﾇ|Hn埇拌|RINC琮|執借鹿宍湿|H饕ert 渋谷店',
  ));

test('a guess at UTF-8 stands unless all that shows it may be chance', () =>
  sorts(
    aloneIn('utf-8'),
    `Cut|Café|Cafe\u0301|Việt|Đỗ|București|Cut ★|A棟|堺|QB渋谷|Салон|Сalon Центр|강남|STRAßE|Αθήνα|חיפה|لاہور|กรุงเทพ|Cut💈
      |Pont-à-Mousson|Cut · Go|£10|Hair®|Nº 12|Mª Carmen|¡Hola|Joe’s|5×5|1\u00A0Road`,
    `ROGӏNO|RªNOV|TêNAD|AGê|Va䒋ka|T\u030AANY|HA欵K|ö|¥|\u00ADΩ|ĹëĮ|ήα|ë Group|Ԭ Inc|壐쒬|䴒n|壒J|101ȣ`,
  ));

test('a byte order mark settles that a file is UTF-8', () => {
  expect(doubtfulText('name\nСalon', 'utf-8').test('Сalon')).toBe(true);
  expect(doubtfulText('\uFEFFname\nСalon', 'utf-8')).toBeUndefined();
});

test('one doubtful word puts every letter beyond ASCII in doubt', () => {
  const cells = ['Café', 'Müller', 'Plain'];
  const doubted = (head) => cells.filter((cell) => doubtfulText(head, 'Windows-1252').test(cell));
  expect(doubted('Café,Müller')).toEqual([]);
  expect(doubted('Café,Müller,Plzeò')).toEqual(['Café', 'Müller']);
});
