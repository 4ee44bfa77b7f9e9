import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { readJsonLines } from '../../../test/shared';
import { describeReferenceProblem } from '../../ui/messages/referenceProblems';
import { formatPassage } from '../bible/citation';
import {
  chapterPassage,
  parsePassageId,
  toPassageId,
  versePassage,
  versesOf,
} from '../bible/passage';
import { findReferences } from './findReferences';
import { parseReference } from './parseReference';

test.each([
  ['롬 8:28-30', 'ROM.8.28-ROM.8.30'],
  ['롬8', 'ROM.8'],
  ['롬 8 28', 'ROM.8.28'],
  ['롬 8장 28', 'ROM.8.28'],
  ['시 23편', 'PSA.23'],
  ['요한1서 4장', '1JN.4'],
  ['요한1서', '1JN.1'],
  ['John 3:16', 'JHN.3.16'],
  ['1 cor. 13', '1CO.13'],
  ['jn 3.16', 'JHN.3.16'],
  ['ㄹㅁㅅ', 'ROM.1'],
  ['ㄹㅁㅅ 8', 'ROM.8'],
  ['롬 9:2', 'ROM.9.1'],
  ['유 3', 'JUD.1.3'],
  ['마태복음 ５～７장'.normalize('NFD'), 'MAT.5-MAT.7'],
  ['창 50:26-출 1:3', 'GEN.50.26-EXO.1.3'],
  ['롬 17', '로마서는 16장까지 있습니다'],
  ['시 151', '시편은 150편까지 있습니다'],
  ['요 3:37', '요한복음 3장은 36절까지 있습니다'],
  ['롬 8:30-28', '범위의 끝이 시작보다 앞에 있습니다'],
  ['도마 1', '성경에 없는 책입니다: 도마'],
  ['고린도 1', '어느 책인지 골라 주세요: 고린도전서, 고린도후서'],
])('typing %s gives %s', (typed, expected) => {
  const { passage, problem } = parseReference(typed);
  expect(passage ? toPassageId(passage) : describeReferenceProblem(problem, 'ko')).toBe(expected);
});

test('citations and passage ids read back as the same verses', () => {
  const all = versesOf(parsePassageId('GEN.1-REV.22'));
  const property = fc.property(
    fc.nat(all.length - 91),
    fc.nat(90),
    fc.boolean(),
    (at, more, whole) => {
      const passage = (whole ? chapterPassage : versePassage)(all[at], all[at + more]);
      expect(parsePassageId(toPassageId(passage))).toEqual(passage);
      for (const language of ['ko', 'en']) {
        expect(parseReference(formatPassage(passage, language)).passage).toEqual(passage);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ['이사야 40장 31절에서 3가지를', ['ISA.40.31']],
  ['계 21:1; 22', ['REV.21.1', 'REV.22']],
  ['John 3:16, 1 John 4:8', ['JHN.3.16', '1JN.4.8']],
  ['I John 1:9, II Cor. 5:17, Isa 6:8', ['1JN.1.9', '2CO.5.17', 'ISA.6.8']],
  ['요한복음\r\n\r\n３장\r\n１６～１８절', ['JHN.3.16-JHN.3.18']],
  [`로마서${' '.repeat(30)}8∶28ㅡ30`, ['ROM.8.28-ROM.8.30']],
  [`수${' '.repeat(30)}7:20`, []],
  ['「요한복음」 3장의 16절, 로마서(8:28), 창세기(50장)', ['JHN.3.16', 'ROM.8.28']],
  ['마태복음 5장 3절로 12절', ['MAT.5.3-MAT.5.12']],
  ['요한복음 3장 16과 17절 18절', ['JHN.3.16', 'JHN.3.17', 'JHN.3.18']],
  ['창세기 1, 2, 3장', ['GEN.1', 'GEN.2', 'GEN.3']],
  ['요 3;16,18;4:1', ['JHN.3.16', 'JHN.3.18', 'JHN.4.1']],
  ['요 3:16, 18 시 24:1', ['JHN.3.16', 'JHN.3.18', 'PSA.24.1']],
  ['요 3:99, 4:1', ['JHN.4.1']],
  ['요 3:16\n- 20명 참석', ['JHN.3.16']],
  ['요 3:16 - 2024년 설교', ['JHN.3.16']],
  ['요 3:16과 3가지, 롬 1:1, 1,000명', ['JHN.3.16', 'ROM.1.1']],
  ['로마서 8장\n1) 서론', ['ROM.8']],
  ['약 3.5배, 제1호 3:1 (시 23.1)', ['PSA.23.1']],
  ['<욥기> 42장 5절, "로마서" 5:8, **잠언** 3:5', ['JOB.42.5', 'ROM.5.8', 'PRO.3.5']],
  ['창세기(創世記) 1장, 요한복음 (John) 10:10, 성경공부(로마서) 7:20', ['GEN.1', 'JHN.10.10']],
  ['창. 15:6', ['GEN.15.6']],
  ['마. 3:1 비교, 다음은 로마서. 3장을 복사', []],
  ['행전 4:12, 요한Ⅰ서 2:15, 사무엘기상 3:10', ['ACT.4.12', '1JN.2.15', '1SA.3.10']],
  ['여호수아기 1:9, 예레미아 33:3', ['JOS.1.9', 'JER.33.3']],
  ['그 의미가 3장에 있다. 나아가 2장에서는, 이 전제 1장은', []],
  ['박다니엘 2:30 상담, 본문은다니엘서 3:18', ['DAN.3.18']],
  ['누가복음 24장: 13-35절', ['LUK.24.13-LUK.24.35']],
  ['룻기 1장 1절 내지 5절, 그리고 16절', ['RUT.1.1-RUT.1.5', 'RUT.1.16']],
  ['룻기 2장 1절에서부터 7절까지', ['RUT.2.1-RUT.2.7']],
  ['유다서 20, 21절과 요삼 4', ['JUD.1.20', 'JUD.1.21', '3JN.1.4']],
  ['유다서 3강, 유다 12, 빌레몬서 1', []],
  ['(창 12; 15; 롬 4) (cf. 히 11)', ['GEN.12', 'GEN.15', 'ROM.4', 'HEB.11']],
  ['행 2장의 오순절, 고전 3편을 읽고', ['ACT.2']],
  ['본문: 단 3장\n시 1편 묵상\n창 1장, 시 8편', ['DAN.3', 'PSA.1', 'GEN.1', 'PSA.8']],
  ['시 2편; 110:1', ['PSA.2', 'PSA.110.1']],
  ['누가 3장을 가져갔나요? 본문 약 5장 분량', []],
  ['매주 수 10:30\n화 9:30, 수 10:15\n예배 전 10:10까지\n수 7:05', []],
  ['기도회에서 약 5:15, 오후에는 시 16:10 말씀', ['JAS.5.15', 'PSA.16.10']],
  ['주일 오후 예배 시 16:10', ['PSA.16.10']],
  ['경쟁률은 약 5:1\n약 1:25,000 지도\n대상 1:1 양육', []],
  ['골 2:1 승, 야고보는 약 2장에서', ['JAS.2']],
  ['요 6:9, 12광주리, 롬 12:1, 2부 예배', ['JHN.6.9', 'ROM.12.1']],
  [
    '요 6:9, 12에서, 롬 12:1, 2갈 2:20',
    ['JHN.6.9', 'JHN.6.12', 'ROM.12.1', 'ROM.12.2', 'GAL.2.20'],
  ],
  ['롬 3:23 6:23 / 8:1 / 7:20 본당', ['ROM.3.23', 'ROM.6.23', 'ROM.8.1']],
  ['느헤미야 1장 4절 이하 11절까지', ['NEH.1.4-NEH.1.11']],
])('finds %s', (text, expected) => {
  expect(findReferences(text).map(({ passage }) => toPassageId(passage))).toEqual(expected);
});

test('documents give the labelled references', () => {
  const wrong = readJsonLines('test/fixtures/references.jsonl')
    .map(sample => ({
      ...sample,
      got: findReferences(sample.text).map(m => toPassageId(m.passage)),
    }))
    .filter(({ refs, got }) => refs.join() !== got.join());
  expect(wrong).toEqual([]);
});
