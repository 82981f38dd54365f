import { Controller, type StreamableFile } from '@nestjs/common';
import {
  accountRoutes as routes,
  type List,
  type Received,
  type RecordOpening,
  type Reply,
  wholeList,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { DeletionService } from './deletion.service.ts';
import { ExportService } from './export/export.service.ts';
import { FhirService } from './fhir/fhir.service.ts';
import { FileLimit } from './fileLimit.ts';
import { OpeningsService } from './openings.service.ts';
import { streamedJson } from './streamedJson.ts';
import { SummaryService } from './summary/summary.service.ts';

@Controller()
export class AccountController {
  constructor(
    private readonly exports: ExportService,
    private readonly fhir: FhirService,
    private readonly summaries: SummaryService,
    private readonly limit: FileLimit,
    private readonly openings: OpeningsService,
    private readonly deletion: DeletionService,
  ) {}

  @Serves(routes.export)
  @Access('member')
  async export(
    @CurrentActor() member: Actor,
    @Input() { query }: Received<typeof routes.export>,
  ): Promise<StreamableFile> {
    await this.limit.spend(member.id);
    return query.format === 'fhir'
      ? streamedJson(await this.fhir.bundleOf(member.id), 'application/fhir+json')
      : streamedJson(await this.exports.everythingAbout(member), 'application/json');
  }

  @Serves(routes.summary)
  @Access('member', 'doctor')
  async summary(
    @CurrentActor() reader: Actor,
    @Input() { params }: Received<typeof routes.summary>,
  ): Promise<Reply<typeof routes.summary>> {
    await this.limit.spend(reader.id);
    return { pdf: (await this.summaries.pdfOf(params.id)).toString('base64') };
  }

  @Serves(routes.openings)
  @Access('member')
  async listOpenings(@CurrentActor() member: Actor): Promise<List<RecordOpening>> {
    return wholeList(await this.openings.of(member.id));
  }

  @Serves(routes.remove)
  @Access('member')
  remove(
    @CurrentActor() member: Actor,
    // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Taking the input is what checks the typed word.
    @Input() _confirmed: Received<typeof routes.remove>,
  ): Promise<void> {
    return this.deletion.erase(member.id);
  }
}
