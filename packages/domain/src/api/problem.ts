import { z } from 'zod';

/** A message for each field that is wrong, by the field's dotted path. */
export type FieldErrors = Record<string, string>;

/** An RFC 9457 problem document. `code` is stable; `detail` is fit to show to a person. */
export const ProblemDocument = z.object({
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional(),
});
export type ProblemDocument = z.infer<typeof ProblemDocument>;

/** A refusal. Rules and services throw it, and the client throws it again at the other end. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly errors?: FieldErrors,
  ) {
    super(detail);
  }

  static from({ status, code, detail, errors }: ProblemDocument): Problem {
    return new Problem(status, code, detail, errors);
  }

  static invalid(errors: FieldErrors): Problem {
    return new Problem(400, 'invalid', [...new Set(Object.values(errors))].join(' '), errors);
  }

  /** Also the answer for someone else's record, so that its existence stays private. */
  static notFound(): Problem {
    return new Problem(404, 'not_found', 'This could not be found.');
  }

  static conflict(code: string, detail: string): Problem {
    return new Problem(409, code, detail);
  }

  toDocument(): ProblemDocument {
    return { status: this.status, code: this.code, detail: this.message, errors: this.errors };
  }
}

const MOST_FIELD_ERRORS = 20;

export function parseOrRefuse<T extends z.ZodType>(schema: T, input: unknown): z.output<T> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors: FieldErrors = {};
  for (const { path, message } of result.error.issues.slice(0, MOST_FIELD_ERRORS)) {
    errors[path.join('.') || 'body'] ??= message;
  }
  throw Problem.invalid(errors);
}
