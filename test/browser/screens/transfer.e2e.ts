import writeExcelFile from 'write-excel-file/node';
import { CREDIT_LIST } from '../support/creditList';
import { answer, button, openTab, starting } from '../support/steps';
import { tour, type Tour } from '../support/tour';

const NOW = '2026-05-02T12:00+09:00';
const DIARY = [
  ['日付', 'パーク', 'アトラクション', '回数', '待ち時間', 'メモ', '同行者'],
  ['03/04/2025', 'USJ', 'フライングダイナソー', '3', '45', 'Sunset from the back row', '母'],
  ['', '', 'Jaws', '1', '20', '', '母'],
  ['', '', 'Zzyzx', '1'],
  ['', '', 'Jaws', 'lots'],
  ['05/06/2025', 'Disneyland', 'Space Mountain', '2'],
  ['2019', 'Fuji-Q Highland', 'Fujiyma'],
];
/** A column's first values, and a file's name. */
const SAMPLES = { mayShorten: /[·・]|\.(csv|xlsx)|Sunset/ };

async function open({ page, t }: Tour, row: string) {
  await openTab(page, t('tabs.Profile'));
  await button(page, starting(row)).click();
}

const file = (name: string, buffer: Buffer) => ({ name, mimeType: 'text/csv', buffer });

tour('importing a diary', { now: NOW, plan: 'pro' }, async context => {
  const { app, page, t, check, checkSheet } = context;
  const tab = name => page.getByRole('tab', { name: t(`import.tabs.${name}`) }).click();
  const book = await writeExcelFile([
    { sheet: 'Diary', data: DIARY },
    { sheet: 'Wish list', data: [['Coaster'], ['Taron']] },
  ]).toBuffer();
  await open(context, t('import.row'));
  await app.chooseFiles(button(page, t('import.choose')), file('diary.xlsx', book));
  await tab('questions');
  await check('import questions');

  for (const [name, row] of [
    ['import sheets', 'Diary'],
    ['import date order', '03/04/2025'],
    ['import blank dates', t('import.blankDates')],
    ['import which park', 'Disneyland'],
    ['import unknown name', 'Zzyzx'],
  ]) {
    await button(page, starting(row)).click();
    await checkSheet(name);
  }
  await button(page, starting('03/04/2025')).click();
  await button(page, new RegExp(t('import.orders.dmy'))).click();

  await tab('rides');
  await check('import rides');
  await tab('columns');
  await check('import columns', SAMPLES);
  await button(page, starting('同行者')).click();
  await checkSheet('import column role');
  await tab('faults');
  await check('import left out');

  const importRows = button(page, t('import.action', { count: 3 }));
  await importRows.click();
  await checkSheet('import leave out');
  await importRows.click();
  await answer(page, t('import.leaveOutAction'));
  await button(page, t('import.undo')).waitFor();
  await check('import result');
  await button(page, t('import.undo')).click();
  await checkSheet('import undo');

  await app.restart();
  await open(context, t('import.row'));
  await page.getByText('diary.xlsx').waitFor();
  await check('import earlier');
});

tour('previewing credits for free', { now: NOW }, async context => {
  const { app, page, t, check } = context;
  await open(context, t('import.row'));
  await button(page, t('import.choose')).waitFor();
  await check('import start');
  await app.chooseFiles(button(page, t('import.choose')), CREDIT_LIST);
  await page.getByText(CREDIT_LIST.name).waitFor();
  await check('import credits', SAMPLES);

  const names = file('names.txt', Buffer.from('Takabisha\nZzyzx'));
  await app.chooseFiles(button(page, t('import.chooseAnother')), names);
  await page.getByText(t('import.guessed')).waitFor();
  await page.getByRole('tab', { name: t('import.tabs.questions') }).click();
  await button(page, starting('Zzyzx')).click();
  await button(page, t('import.names.addOwn')).click();
  await page.getByRole('searchbox', { name: t('parkPicker.search') }).fill('Wexcombe');
  await check('import park of own');
  await button(page, t('parkPicker.addNamed', { name: 'Wexcombe' })).click();
  await button(page, t('import.action', { count: 2 })).waitFor();
});

tour('exporting nothing', { now: NOW }, async context => {
  await open(context, context.t('export.title'));
  await context.page.getByText(context.t('export.emptyTitle'), { exact: true }).waitFor();
  await context.check('export empty');
});

tour('exporting', { now: NOW, log: 'fan' }, async context => {
  await open(context, context.t('export.title'));
  await button(context.page, context.t('export.all')).waitFor();
  await context.check('export');
});
