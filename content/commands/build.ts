import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { GRADES } from '@/services/bank/vocabulary';
import { chosenAreas, loadContent } from '../areas';
import { teachingFaults } from '../audit/teaching';
import { shelfPath, shelfText } from '../engine/files';
import { finishShelf } from '../engine/finish';
import { failOn } from './failOn';

const { values } = parseArgs({ options: { area: { type: 'string' }, check: { type: 'boolean' } } });

async function build() {
  for (const area of chosenAreas(values.area)) {
    const content = await loadContent[area]();
    const drafts = content.draw();
    for (const grade of GRADES) {
      const questions = finishShelf(
        area,
        drafts.filter((draft) => draft.grade === grade)
      );
      failOn(
        questions.flatMap((question) =>
          [...content.faultsOf(question), ...teachingFaults(question)].map(
            (fault) => `${grade} ${question.similarGroup} ${question.id}: ${fault}`
          )
        )
      );
      const path = shelfPath(grade, area);
      if (!values.check) writeFileSync(path, shelfText(questions));
      else if (readFileSync(path, 'utf8') !== shelfText(questions)) {
        failOn([`${path} is not what the generator gives. Run npm run bank:build.`]);
      }
    }
    console.log(`${area}: ${drafts.length} questions`);
  }
}

void build();
