import { formatPassage } from './bible/citation';
import { versePassage } from './bible/passage';
import { fromVerseId, toVerseId } from './bible/verseKey';
import { derivedId } from './ids';
import { toPoints } from './outline/points';
import { scopePassage } from './outline/scope';
import { formatOutline } from './outline/text/formatOutline';
import type { Content, RecordFields, Version } from './records';
import { htmlToText, textToHtml } from './richText';
import { spellVector } from './versions';

type Writing = Pick<RecordFields['reflection'], 'title' | 'bodyHtml' | 'verseIds'>;

/** A version's words in the shape of a reflection. In Korean, so that every device agrees. */
function writingOf(version: Content | undefined): Writing | undefined {
  if (!version || version.deleted) return undefined;
  if (version.kind === 'reflection') {
    const { title, bodyHtml, verseIds } = version;
    return { title, bodyHtml, verseIds };
  }
  if (version.kind === 'phraseMemo') {
    const title = `${formatPassage(versePassage(fromVerseId(version.verseId)), 'ko')} 메모`;
    return { title, bodyHtml: textToHtml(version.text), verseIds: [version.verseId] };
  }
  if (version.kind !== 'summary' && version.kind !== 'outline') return undefined;
  const passage = scopePassage(version);
  const text =
    version.kind === 'summary'
      ? version.bodyText
      : formatOutline(toPoints(version.items), version, 'ko');
  return {
    title: `${formatPassage(passage, 'ko')} ${version.kind === 'summary' ? '요약' : '개요'}`,
    bodyHtml: textToHtml(text),
    verseIds: [toVerseId(passage.start)],
  };
}

/** Equal for versions with the same words. Empty for a version without any. */
export function wordingOf(version: Content | undefined): string {
  const writing = writingOf(version);
  return writing ? derivedId(JSON.stringify([writing.title, writing.bodyHtml])) : '';
}

/** The reflection that keeps a loser's words, if they differ. Every device derives the same one. */
export function conflictCopy(loser: Version, winner: Version): Version | undefined {
  const writing = writingOf(loser);
  if (!writing || wordingOf(loser) === wordingOf(winner)) return undefined;
  return {
    kind: 'reflection',
    id: derivedId(`conflict/${loser.id}/${spellVector(loser.vector)}/${loser.updatedAt}`),
    ...writing,
    title: `${writing.title} (conflict)`,
    bodyText: htmlToText(writing.bodyHtml),
    folderId: 'folderId' in loser ? loser.folderId : null,
    tagIds: 'tagIds' in loser ? loser.tagIds : [],
    createdAt: loser.updatedAt,
    updatedAt: loser.updatedAt,
    deleted: false,
    vector: { conflict: 1 },
  };
}
