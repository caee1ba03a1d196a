import {useRef, useState} from 'react';

/** Tracks an async function. A call made while another one is pending is ignored. */
export const useAsyncAction = action => {
  const [state, setState] = useState({isPending: false, error: null});
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  const runAction = async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setState({isPending: true, error: null});
    try {
      await action(...args);
      setState({isPending: false, error: null});
    } catch (error) {
      setState({isPending: false, error});
    } finally {
      isPendingRef.current = false;
    }
  };

  return {runAction, ...state};
};
