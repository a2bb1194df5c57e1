import { screen } from '@testing-library/react-native';

import type { Assessment, ItemGroup } from '@/api';

import { buildAssessment, buildGroupRun } from './factories/assessments';
import { buildDiagnosingCycle } from './factories/reports';
import { FakePhone } from './fake-phone';
import { pressButton } from './interactions';

export const ASSESSMENT_PATH = '/assessments/assessment-1';

/** Moves the clock without running timers, as happens while the app is suspended or killed. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** A student's phone whose API has an open diagnostic that consists of groups. */
export class AssessmentPhone extends FakePhone {
  readonly assessment: Assessment;
  serverClockOffsetMs = 0;

  constructor(private readonly groups: ItemGroup[]) {
    super();
    this.assessment = buildAssessment(groups);
    this.api.setResponse(
      'GET /cycles/current',
      buildDiagnosingCycle({ diagnosticId: 'assessment-1' }),
    );
    const entries = this.assessment.sections.flatMap((section) => section.groups);
    const getServerTimeMs = () => Date.now() + this.serverClockOffsetMs;
    this.api.setResponse(`GET ${ASSESSMENT_PATH}`, () => {
      for (const { run } of entries)
        if (run) run.serverTime = new Date(getServerTimeMs()).toISOString();
      return this.assessment;
    });
    for (const entry of entries) {
      const { id, audio } = entry.group;
      const path = `${ASSESSMENT_PATH}/groups/${id}`;
      this.api.setResponse(
        `POST ${path}/start`,
        () => (entry.run ??= buildGroupRun(getServerTimeMs())),
      );
      this.api.setResponse(`PATCH ${path}/answer`, {});
      this.api.setResponse(`POST ${path}/extend`, {});
      this.api.setResponse(`POST ${path}/finish`, {});
      if (audio) this.api.setResponse(`GET /content/audio/${audio.fileName}`, 'audio');
    }
    // A recording's id is random, so its route is known only when its upload starts.
    const uploadFile = this.fileStorage.uploadFile.bind(this.fileStorage);
    this.fileStorage.uploadFile = (path, request) => {
      this.api.setResponse(`PUT ${new URL(request.url).pathname}`, {});
      return uploadFile(path, request);
    };
  }

  /** Returns the bodies of the requests whose route contains text. */
  getRequestBodies(text: string) {
    return this.api
      .getRequests()
      .filter(({ route }) => route.includes(text))
      .map(({ body }) => body);
  }

  openFirstSection() {
    return this.openApp(`assessments/assessment-1/sections/${this.groups[0].skill}`);
  }

  async openOverview() {
    await this.signIn();
    await this.openApp('assessment');
  }

  async startFirstGroup() {
    await this.openOverview();
    await pressButton(/^Start /);
    await pressButton('Start the timer');
    await screen.findByRole('timer');
  }
}

/** Returns a phone on which the timer of group, an assessment's only one, is running. */
export async function startGroup(group) {
  const phone = new AssessmentPhone([group]);
  await phone.startFirstGroup();
  return phone;
}
