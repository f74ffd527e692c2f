import { formatImei, parseImei } from '@tenlo/domain/imei';
import { useState } from 'react';

const GROUPED_DIGITS = /^[\d\s./-]*$/;

const getDigits = (text) => text.replace(/\D/g, '');

/** Typed digits are grouped, pasted text is reduced to its IMEI, and anything else is kept as is. */
function formatInput(text) {
  const { imei } = parseImei(text);
  if (imei) return formatImei(imei);
  return GROUPED_DIGITS.test(text) ? formatImei(getDigits(text)) : text;
}

/**
 * `error` is a reason of `parseImei`. Too few digits are an error only after `finishEditing`.
 * `digitCount` is null for text that is not a number.
 */
export function useImeiField(initialImei = '') {
  const [text, setText] = useState(formatImei(initialImei));
  const [isFinished, setIsFinished] = useState(false);
  const { imei, error } = parseImei(text);
  const isIncomplete = error === 'empty' || (error === 'too_short' && !isFinished);

  return {
    text,
    imei,
    error: isIncomplete ? undefined : error,
    digitCount: GROUPED_DIGITS.test(text) ? getDigits(text).length : null,
    changeText(nextText) {
      setText(formatInput(nextText));
      setIsFinished(false);
    },
    finishEditing: () => setIsFinished(true),
  };
}
