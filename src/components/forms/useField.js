import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useScrollToView} from '~components/common';

/**
 * Connects a field to the enclosing form. When the form focuses the field, as it does for the first
 * invalid one, `frameRef` is scrolled into view and `inputRef` receives the focus.
 */
export const useField = ({name, validate, deps}) => {
  const {field, fieldState} = useController({name, rules: {validate, deps}});
  const scrollToView = useScrollToView();
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  const scrollToField = () => scrollToView?.(frameRef.current);

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      scrollToField();
    },
  }));

  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    errorMessage: fieldState.error?.message,
    frameRef,
    inputRef,
    scrollToField,
  };
};
