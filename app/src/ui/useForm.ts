import { describeProblem, parse, Refusal, type Problem, type Schema } from '@cake-market/contract';
import { useRef, useState } from 'react';
import {
  get,
  set,
  useForm as useHookForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { toProblem } from '../platform/api';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values, unknown, unknown> {
  submit: () => void;
  /** Why the last try failed, unless a field shows it. */
  problem: Problem | undefined;
}

function resolverFor<Values extends FieldValues>(
  schema: Schema,
): Resolver<Values, unknown, unknown> {
  return (values) => {
    // Through JSON, as the server would get it: a key set to undefined counts as left out.
    const parsed = parse(schema, JSON.parse(JSON.stringify(values)));
    if (!(parsed instanceof Refusal)) return { values: parsed, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const [name, problem] of Object.entries(parsed.fields ?? {})) {
      set(errors, name, { type: problem.code, message: describeProblem(problem) });
    }
    return { values: {}, errors };
  };
}

/** A form checked by a contract schema. What the server refuses shows beside its field too. */
export function useForm<Values extends FieldValues, Clean>(
  schema: Schema<Values, Clean>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (clean: Clean) => unknown,
): Form<Values> {
  const form = useHookForm<Values, unknown, unknown>({
    defaultValues,
    resolver: resolverFor(schema),
  });
  const [problem, setProblem] = useState<Problem>();
  const underWay = useRef(false);

  function showRefusal(error: unknown): void {
    const refused = Object.entries((error instanceof Refusal && error.fields) || {});
    const ownFields = refused.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, field] of ownFields) {
      form.setError(
        name as Path<Values>,
        { message: describeProblem(field) },
        { shouldFocus: true },
      );
    }
    if (!ownFields.length) setProblem(toProblem(error));
  }

  function submit(): void {
    if (underWay.current) return;
    underWay.current = true;
    setProblem(undefined);
    void form
      .handleSubmit((clean) => onSubmit(clean as Clean))()
      .catch(showRefusal)
      .finally(() => (underWay.current = false));
  }

  return { ...form, submit, problem };
}
