/** For each nation: men's given names, women's given names, and surnames as `masculine/feminine`. */
const NAME_LISTS = {
  Czechia: [
    'Ondřej,Matěj,Vojtěch,Radek,Štěpán,Marek,Lukáš',
    'Tereza,Klára,Eliška,Lenka,Adéla',
    'Dvořák/Dvořáková,Kučera/Kučerová,Veselý/Veselá,Horák/Horáková,Pokorný/Pokorná,Růžička/Růžičková,Sedláček/Sedláčková,Kolář/Kolářová',
  ],
  Slovenia: [
    'Žiga,Nejc,Rok,Gašper,Tilen,Blaž,Anže',
    'Nika,Špela,Urška,Tjaša,Maja',
    'Zupančič,Kovačič,Potočnik,Mlakar,Vidmar,Golob,Kastelic,Hribar',
  ],
  Italy: [
    'Matteo,Lorenzo,Davide,Federico,Simone,Tommaso,Enrico',
    'Chiara,Giulia,Elisa,Martina,Ilaria',
    'Ferraro,Bellini,Marchetti,Rinaldi,Caruso,Santoro,Gentile,Vitale',
  ],
  Spain: [
    'Álvaro,Iñigo,Sergio,Rubén,Adrián,Gonzalo,Héctor',
    'Lucía,Marta,Nerea,Irene,Paloma',
    'Navarro,Serrano,Ibáñez,Cabrera,Montero,Gallego,Peña,Robles',
  ],
  Qatar: [
    'Khalid,Nasser,Fahad,Saoud,Rashid,Jassim,Mubarak',
    'Noora,Maryam,Aisha,Hessa,Dana',
    'Al-Marri,Al-Naimi,Al-Hajri,Al-Kaabi,Al-Dosari,Al-Mansouri,Al-Yafei,Al-Shammari',
  ],
  France: [
    'Thibault,Maxime,Rémi,Gaël,Baptiste,Loïc,Étienne',
    'Camille,Élodie,Manon,Océane,Inès',
    'Lefèvre,Garnier,Marchand,Perrin,Chevalier,Renaud,Brunet,Collet',
  ],
  Morocco: [
    'Youssef,Mehdi,Anas,Hamza,Ilyas,Reda,Othmane',
    'Salma,Imane,Kenza,Hajar,Ghita',
    'Bennani,El Idrissi,Tazi,Berrada,Chraibi,El Fassi,Lahlou,Ouazzani',
  ],
  Brazil: [
    'Thiago,Caio,Vinícius,João,Renato,Otávio,Murilo',
    'Larissa,Beatriz,Letícia,Camila,Bruna',
    'Nogueira,Barbosa,Teixeira,Araújo,Cardoso,Moraes,Pacheco,Furtado',
  ],
  Austria: [
    'Florian,Tobias,Jakob,Clemens,Valentin,Lorenz,Felix',
    'Lena,Magdalena,Verena,Katrin,Theresa',
    'Leitner,Brunner,Aigner,Pöschl,Wimmer,Haslinger,Ebner,Schöberl',
  ],
  Germany: [
    'Jonas,Niklas,Moritz,Henrik,Jannik,Malte,Sören',
    'Annika,Svenja,Merle,Jana,Frauke',
    'Brandt,Krüger,Seidel,Böttcher,Lindner,Voigt,Thiele,Jäger',
  ],
  Poland: [
    'Kacper,Michał,Bartosz,Paweł,Szymon,Łukasz,Igor',
    'Zofia,Kinga,Agata,Weronika,Ola',
    'Zieliński/Zielińska,Wójcik,Dąbrowski/Dąbrowska,Mazur,Krawczyk,Sikora,Pawlak,Górski/Górska',
  ],
  Türkiye: [
    'Emre,Burak,Oğuz,Kerem,Tolga,Barış,Onur',
    'Elif,Zeynep,Selin,Ece,Derya',
    'Aydın,Koç,Özkan,Şimşek,Erdem,Polat,Güneş,Karaca',
  ],
  Switzerland: [
    'Reto,Silvan,Nico,Urs,Flurin,Yannick,Beat',
    'Seraina,Ladina,Noémie,Anja,Corinne',
    'Zbinden,Amstutz,Bühler,Caduff,Rochat,Imhof,Gisler,Wyss',
  ],
  Hungary: [
    'Bence,Gergő,Levente,Ákos,Zsolt,Márton,Csaba',
    'Réka,Eszter,Dorina,Petra,Lilla',
    'Takács,Fekete,Juhász,Somogyi,Bíró,Hegedűs,Pintér,Fodor',
  ],
  'South Korea': [
    'Min-jun,Ji-ho,Seo-jun,Do-yun,Hyun-woo,Tae-yang,Jun-seo',
    'Seo-yeon,Ha-eun,Ji-woo,Su-bin,Ye-rin',
    'Kang,Yoon,Jang,Lim,Han,Seo,Kwon,Hwang',
  ],
  Romania: [
    'Andrei,Răzvan,Cătălin,Mihai,Sorin,Tudor,Ionuț',
    'Ioana,Raluca,Oana,Bianca,Ilinca',
    'Munteanu,Dobre,Stoica,Neagu,Lungu,Ciobanu,Oprea,Bărbulescu',
  ],
  Croatia: [
    'Luka,Domagoj,Frane,Tin,Hrvoje,Šime,Borna',
    'Ivana,Lucija,Dora,Tena,Mia',
    'Jurić,Barišić,Vuković,Matić,Grgić,Lovrić,Šarić,Radić',
  ],
} as const;

export type Nation = keyof typeof NAME_LISTS;
export type Gender = 'men' | 'women';

function selectItem(list: string, index: number): string {
  const items = list.split(',');
  return items[index % items.length] ?? '';
}

/** A fictional name. The lists' lengths are coprime, so a nation's first 40 indices give distinct names. */
export function buildPersonName(nation: Nation, gender: Gender, index: number): string {
  const [menNames, womenNames, surnames] = NAME_LISTS[nation];
  const [masculineSurname = '', feminineSurname = masculineSurname] = selectItem(surnames, index).split('/');
  return gender === 'men'
    ? `${selectItem(menNames, index)} ${masculineSurname}`
    : `${selectItem(womenNames, index)} ${feminineSurname}`;
}
