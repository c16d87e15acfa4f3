import catalog from '../../../assets/catalog.json';
import { createCatalogSearch } from './catalogSearch';

/** What fans type for each entry, divided by commas. Model-labelled. */
const QUERIES = {
  'tokyo-disneyland':
    'ﾃﾞｨｽﾞﾆｰ,ディズニーランド,でずにー,TDL,ランド,disneyland,tokyo disney,dizunii',
  'tokyo-disneysea': 'シー,ディズニーシー,disney sea,tds,東京 シー',
  'universal-studios-japan': 'ＵＳＪ,ゆにば,ユニバーサルスタジオ,universal,univeral studios japan',
  'fuji-q-highland': 'ふじきゅう,fujikyu,huzikyuu,富士急,ふじｋ,fuji q,Fujikyū Highland,富士Q',
  'hirakata-park': 'ひらパー,hirapa,枚方',
  'nagashima-spa-land': 'ナガスパ,長島,Nagashima Spaland,nagasima,ナガシマスパランド',
  yomiuriland: 'よみうり,読売ランド,yomiuri land,よみラン',
  'huis-ten-bosch': 'ハウステンボス,hausutenbosu,huis ten bosh,HTB',
  'shima-spain-village': 'スペイン村,パルケ,parque espana,しますぺ',
  'sanrio-puroland': 'ピューロ,サンリオ,puroland',
  'asakusa-hanayashiki': '花やしき,はなやしき,hanayasiki',
  'hakkeijima-sea-paradise': 'シーパラ,八景島,はっけいじま',
  'tokyo-dome-city-attractions': '後楽園,ラクーア,tokyo dome',
  'legoland-japan': 'レゴランド,legoland,レゴ 名古屋',
  'seibuen-amusement-park': '西武園,せいぶえん',
  'nasu-highland-park': '那須ハイ,なすはい',
  'ghibli-park': 'ジブリ,jiburi',
  toshimaen: '豊島園,toshimaen',
  'cedar-point': 'cedar point,シーダーポイント',
  'shanghai-disneyland': '上海ディズニー,shanghai disney',

  'fuji-q-highland.fujiyama': 'フジヤマ,ふじやま,ＦＵＪＩＹＡＭＡ,fujiayma',
  'fuji-q-highland.do-dodonpa': 'ドドンパ,どどどんぱ,dodompa',
  'fuji-q-highland.takabisha': '高飛車,たかびしゃ,takabisya,富士急高飛車',
  'fuji-q-highland.eejanaika': 'ええじゃないか,えーじゃないか,ejanaika',
  'fuji-q-highland.labyrinth-of-fear': '戦慄迷宮,せんりつ,富士急 お化け屋敷',
  'fuji-q-highland.zokkon': 'ぞっこん',
  'fuji-q-highland.shining-flower': '富士急 観覧車,fuji q ferris wheel',
  'nagashima-spa-land.hakugei': 'はくげい,白鯨,ハクゲー',
  'nagashima-spa-land.steel-dragon-2000':
    'スチドラ,スチールドラゴン,steel dragon,steal dragon 2000',
  'nagashima-spa-land.arashi': 'あらし,ナガシマ 嵐',
  'nagashima-spa-land.ultra-twister': 'ナガシマ ウルトラツイスター,ultra twister nagashima',
  'tokyo-disneysea.tower-of-terror': 'タワテラ,たわーおぶてらー,tower of teror,tds tower',
  'tokyo-disneysea.toy-story-mania': 'トイマニ,トイストーリー',
  'tokyo-disneysea.soaring-fantastic-flight': 'ソアリン,soarin tokyo',
  'tokyo-disneysea.journey-to-the-center-of-the-earth':
    'センターオブジアース,センターオブザアース,centre of the earth',
  'tokyo-disneysea.20-000-leagues-under-the-sea': '海底二万マイル,海底２万,20000 leagues',
  'tokyo-disneysea.anna-and-elsas-frozen-journey': 'アナ雪,frozen journey',
  'tokyo-disneysea.venetian-gondolas': 'ベネチアンゴンドラ,シー ゴンドラ',
  'tokyo-disneysea.believe-sea-of-dreams': 'ビリーブ',
  'tokyo-disneyland.big-thunder-mountain': 'ビックサンダー,ビッグサンダーマウンテン,big thunder',
  'tokyo-disneyland.poohs-hunny-hunt': 'ハニハン,ぷーさん,poohs honey hunt',
  'tokyo-disneyland.enchanted-tale-of-beauty-and-the-beast':
    '美女と野獣,びじょとやじゅう,beauty & the beast',
  'tokyo-disneyland.electrical-parade-dreamlights': 'エレパレ,エレクトリカルパレード',
  'tokyo-disneyland.pirates-of-the-caribbean': 'カリブの海賊,かりぶ,pirates of the carribean',
  'tokyo-disneyland.space-mountain': 'スペマン,ランド スペースマウンテン,tdl space mountain',
  'tokyo-disneyland.its-a-small-world': 'スモールワールド,its a small world',
  'universal-studios-japan.hollywood-dream-the-ride': 'ハリドリ,hollywood dream',
  'universal-studios-japan.hollywood-dream-the-ride-backdrop': 'バックドロップ,ハリドリ バック',
  'universal-studios-japan.the-flying-dinosaur':
    'フラダイ,ﾌﾗｲﾝｸﾞﾀﾞｲﾅｿｰ,flying dinosour,usj ダイナソー',
  'universal-studios-japan.jaws': 'ジョーズ,usj jaws,じょうず,ユニバジョーズ',
  'universal-studios-japan.harry-potter-and-the-forbidden-journey': 'ハリポタ,harry potter usj',
  'universal-studios-japan.mario-kart-koopas-challenge': 'マリカー,マリオカート,mario cart',
  'universal-studios-japan.mine-cart-madness': 'ドンキーコング,donkey kong',
  'universal-studios-japan.no-limit-parade': 'ユニバ パレード',
  'universal-studios-japan.the-gift-of-angels': '天くれ,てんしのくれたきせき',
  'tokyo-disneyland.its-very-minnie': 'ベリミニ',
  'tokyo-disneysea.festival-of-mystique': 'フェスミス',
  'ghibli-park.garden-in-the-sky': 'ロボット兵',
  'hamanako-palpal.mega-coaster': 'パルパル 四次元',
  'cedar-point.top-thrill-dragster': 'dragster',
  'tokyo-dome-city-attractions.thunder-dolphin': 'サンダードルフィン,thunder dolfin',
  'yomiuriland.bandit': 'バンデット,バンデッド,bandit',
  'shima-spain-village.pyrenees': 'ピレネー,pirene',
  'tobu-zoo.regina-ii': 'レジーナ,regina 2',
  'yokohama-cosmoworld.diving-coaster-vanish': 'バニッシュ,ヴァニッシュ',
  'hirakata-park.elf': 'ひらパー エルフ',
  'nasu-highland-park.f2-fright-flight': 'F2',
  'toshimaen.cyclone': 'としまえん サイクロン',
  'disneys-animal-kingdom.expedition-everest': 'エベレスト',
  'hong-kong-disneyland.mystic-manor': 'ミスティックマナー',
  'shanghai-disneyland.tron-lightcycle-power-run': '上海 トロン',
};

const search = createCatalogSearch(catalog.parks, catalog.attractions);
const cases = Object.entries(QUERIES).flatMap(([id, queries]) =>
  queries.split(',').map(query => [query, id]),
);

it.each(cases)('%s finds %s among the first three', (query, id) => {
  const hits = search
    .search(query, { limit: 3 })
    .map(({ item }) => (item.attraction ?? item.park).id);
  expect(hits).toContain(id);
});
