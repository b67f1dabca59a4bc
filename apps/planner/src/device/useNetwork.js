import { deviceChanged, selectLive } from "@hourkept/store";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

const POLL_INTERVAL = 500;

const isWaitingOnNetwork = (state) =>
  !selectLive(state) || Object.keys(state.queue).length > 0;

/**
 * Tells the store whether the phone has a connection. Events about it can go
 * missing, so it also asks for as long as anything is waiting on the answer.
 */
export const useNetwork = () => {
  const dispatch = useDispatch();
  const waiting = useSelector(isWaitingOnNetwork);
  useEffect(() => {
    const report = ({ isConnected }) =>
      dispatch(deviceChanged({ online: isConnected !== false }));
    const ask = () => getNetworkStateAsync().then(report);
    const subscription = addNetworkStateListener(report);
    const poll = waiting ? setInterval(ask, POLL_INTERVAL) : null;
    ask();
    return () => {
      subscription.remove();
      clearInterval(poll);
    };
  }, [dispatch, waiting]);
};
