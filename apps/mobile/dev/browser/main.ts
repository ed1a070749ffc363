const MAX_PHONE_WIDTH = 600;

const rootElement = document.getElementById('root')!;

// The path is the link that launched the app. Removing it makes a reload a normal launch.
const initialPath = location.pathname + location.search + location.hash;
history.replaceState(null, '', '/');

if (window.innerWidth > MAX_PHONE_WIDTH) {
  // An iframe confines modals and window dimensions to the frame.
  const { content } = document.querySelector('template')!;
  content.querySelector('iframe')!.src = location.origin + initialPath;
  rootElement.append(content);
} else {
  void import('./renderApp').then(({ renderApp }) => renderApp(rootElement, initialPath));
}
