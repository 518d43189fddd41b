import { AppError, type ErrorCode } from '../domain/AppError';

/**
 * Runs `action` and converts its failure to `AppError(code)`. Only the native
 * error's `code` is kept, because its message can quote the call's arguments.
 */
export async function convertErrors<Result>(
  code: ErrorCode,
  operationName: string,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    throw new AppError(
      code,
      `${operationName} failed with nativeCode=${getNativeCode(error)}`,
    );
  }
}

function getNativeCode(error: unknown): string {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unknown';
}
