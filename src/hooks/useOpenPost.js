import {NavigationContainerRefContext, StackActions} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {shallowEqual} from 'react-redux';

/** Returns a function that opens the job or material request of a notice, over the current screen. */
export const useOpenPost = () => {
  const rootNavigation = useContext(NavigationContainerRefContext);

  return useCallback(
    /** @param {import('~context/platformTypes').PushTarget} target */
    target => {
      const routeName = target.jobId ? 'JobDetail' : 'RequestDetail';
      const currentRoute = rootNavigation.getCurrentRoute();
      if (currentRoute.name !== routeName || !shallowEqual(currentRoute.params, target)) {
        rootNavigation.dispatch(StackActions.push(routeName, target));
      }
    },
    [rootNavigation],
  );
};
