import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Book } from '../../../domain/bible/books';
import { bookName, formatNumbers, formatPassage } from '../../../domain/bible/citation';
import {
  bookPassage,
  chapterPassage,
  chaptersOf,
  versePassage,
  type Passage,
} from '../../../domain/bible/passage';
import { bookOf, chapterStart } from '../../../domain/bible/verseKey';
import { numberPoints, toPoints } from '../../../domain/outline/points';
import { matchBooks } from '../../../domain/references/bookNames';
import { passageTyped, typedBookName } from '../../../domain/references/parseReference';
import { paneOf } from '../../../state/reader/readerSlice';
import { useBookOutlines, useOutlinedBooks } from '../../../state/outlines/outlines';
import { useAppSelector } from '../../../state/store';
import { Screen } from '../../bars/Screen';
import { ChapterGrid } from '../../blocks/ChapterGrid';
import { Label } from '../../blocks/Label';
import { Band, ListRow } from '../../blocks/lists';
import { markCurrent } from '../../blocks/markCurrent';
import { PointRow } from '../../blocks/outline/PointRow';
import { ReferenceField } from '../../blocks/ReferenceField';
import { Tap } from '../../blocks/Tap';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage, type ScreenProps } from '../../routes/params';
import { color, layout, space } from '../../theme/tokens';
import { Suggestions } from './Suggestions';

function BookList(props: { typed: string; current: number; onBook: (book: number) => void }) {
  const { t } = useTranslation();
  const [language, outlined] = [useLanguage(), useOutlinedBooks()];
  const books = matchBooks(typedBookName(props.typed));
  const row = ({ number, name }: Book): ReactElement => (
    <ListRow
      key={number}
      title={name[language]}
      icon={number === props.current ? 'check' : undefined}
      {...markCurrent(number === props.current)}
      note={outlined?.has(number) ? t('outlines.outlined') : undefined}
      onPress={() => props.onBook(number)}
    />
  );
  // What was typed puts the likeliest book first.
  if (props.typed) return books.map(row);
  return (['old', 'new'] as const).map(testament => (
    <View key={testament}>
      <Band>{t(`reader.${testament}`)}</Band>
      {books.filter(book => book.testament === testament).map(row)}
    </View>
  ));
}

function Chapters(props: { book: number; current: number; onPassage: (passage: Passage) => void }) {
  const { t } = useTranslation();
  const [language, outlines] = [useLanguage(), useBookOutlines(props.book)];
  const points = [outlines?.own ?? [], ...(outlines?.byChapter.values() ?? [])].flatMap(items =>
    numberPoints(toPoints(items), language).filter(point => point.level === 0),
  );
  return (
    <>
      <ChapterGrid
        chapters={chaptersOf(bookPassage(props.book))}
        outlined={outlines?.byChapter}
        current={props.current}
        onPress={key => props.onPassage(chapterPassage(key))}
      />
      {points.length > 0 && <Band>{t('outlines.jumpByHeading')}</Band>}
      {points.map((point, index) => (
        <PointRow
          key={index}
          point={point}
          range={formatNumbers(versePassage(point.start, point.end), language)}
          onPress={() => props.onPassage(versePassage(point.start, point.end))}
        />
      ))}
    </>
  );
}

/** Nothing changes until a place is chosen. */
export function PickerScreen({ route, navigation }: ScreenProps<'Picker'>): ReactElement {
  const { side } = route.params;
  const { t } = useTranslation();
  const [language, openPassage] = [useLanguage(), useOpenPassage()];
  const top = useAppSelector(state => paneOf(state.reader, side).top);
  const comparing = useAppSelector(state => state.reader.b !== null);
  const [step, setStep] = useState(route.params.step);
  const [book, setBook] = useState(bookOf(top));
  const [typed, setTyped] = useState('');
  const open = (passage: Passage): undefined => void openPassage(passage, side);
  const named = passageTyped(typed);
  const segment = (name: typeof step, label: string): ReactElement => (
    <Tap
      {...markCurrent(step === name)}
      style={{
        flex: 1,
        alignItems: 'center',
        borderBottomWidth: 3,
        borderColor: step === name ? color.accent : color.band,
      }}
      onPress={() => setStep(name)}
    >
      <Label bold={step === name} tone={step === name ? 'primary' : 'quiet'}>
        {label}
      </Label>
    </Tap>
  );
  return (
    <Screen title={t('reader.choosePassage')}>
      <View style={{ padding: space.m }}>
        <ReferenceField
          action={t('common.open')}
          onPassage={open}
          onType={text => {
            setTyped(text);
            setStep('book');
          }}
        />
      </View>
      <View style={layout.row}>
        {segment('book', t('reader.book'))}
        {segment('chapter', t('reader.chapterOf', { name: bookName(book, language) }))}
      </View>
      <ScrollView key={step} keyboardShouldPersistTaps="handled">
        {step === 'book' && comparing && !typed && (
          <Suggestions side={side} onDone={navigation.goBack} />
        )}
        {step === 'book' && named && (
          <ListRow
            icon="book-open-outline"
            title={formatPassage(named, language)}
            onPress={() => open(named)}
          />
        )}
        {step === 'book' ? (
          <BookList
            typed={typed}
            current={bookOf(top)}
            onBook={number => {
              setBook(number);
              setStep('chapter');
            }}
          />
        ) : (
          <Chapters book={book} current={chapterStart(top)} onPassage={open} />
        )}
      </ScrollView>
    </Screen>
  );
}
