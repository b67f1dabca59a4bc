import {
  EmailAuthProvider,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";
import { explained } from "./errors.js";

export const sessionOf = (auth, call) => {
  const enterWith = (method) =>
    explained(async ({ email, password }) => {
      const { user } = await method(auth, email, password);
      return { uid: user.uid, email: user.email };
    });

  return {
    signIn: enterWith(signInWithEmailAndPassword),
    signUp: enterWith(createUserWithEmailAndPassword),
    signOut: () => signOut(auth),
    onChange: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    sendResetLink: explained((email) =>
      sendPasswordResetEmail(auth, email).catch((error) => {
        // The answer must not reveal who has an account.
        if (error.code !== "auth/user-not-found") throw error;
      }),
    ),
    confirmPassword: explained((password) =>
      reauthenticateWithCredential(
        auth.currentUser,
        EmailAuthProvider.credential(auth.currentUser.email, password),
      ),
    ),
    deleteAccount: () => call("deleteAccount"),
  };
};
