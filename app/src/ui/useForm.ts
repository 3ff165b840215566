import { describeProblem, parse, Refusal, type Problem, type Schema } from '@cake-market/contract';
import { useEffect, useRef, useState } from 'react';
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
import { describeError, toProblem } from '../platform/api';
import { toast } from '../platform/toast';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values, unknown, unknown> {
  submit: () => void;
  /** Why the last submit failed, unless a field shows it. */
  problem: Problem | undefined;
}

function createResolver<Values extends FieldValues>(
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

/**
 * A form that `schema` validates. The server's field errors also appear beside their fields.
 * An error that arrives after unmounting, or while `isVisible` is false, is shown as a toast.
 */
export function useForm<Values extends FieldValues, Parsed>(
  schema: Schema<Values, Parsed>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: Parsed) => unknown,
  { isVisible = true }: { isVisible?: boolean } = {},
): Form<Values> {
  const form = useHookForm<Values, unknown, unknown>({
    defaultValues,
    resolver: createResolver(schema),
  });
  const [problem, setProblem] = useState<Problem>();
  const isSubmitting = useRef(false);

  const isVisibleRef = useRef(isVisible);
  useEffect(() => {
    isVisibleRef.current = isVisible;
    return (): void => {
      isVisibleRef.current = false;
    };
  }, [isVisible]);

  function showError(error: unknown): void {
    if (!isVisibleRef.current) {
      toast.error(describeError(error));
      return;
    }
    const fieldProblems = error instanceof Refusal ? Object.entries(error.fields ?? {}) : [];
    const ownFieldProblems = fieldProblems.filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, fieldProblem] of ownFieldProblems) {
      form.setError(
        name as Path<Values>,
        { message: describeProblem(fieldProblem) },
        { shouldFocus: true },
      );
    }
    if (!ownFieldProblems.length) setProblem(toProblem(error));
  }

  function submit(): void {
    // `formState.isSubmitting` updates a render later, so it would let a double tap through.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setProblem(undefined);
    const validateAndSubmit = form.handleSubmit((values) => onSubmit(values as Parsed));
    void validateAndSubmit()
      .catch(showError)
      .finally(() => {
        isSubmitting.current = false;
      });
  }

  return { ...form, submit, problem };
}
