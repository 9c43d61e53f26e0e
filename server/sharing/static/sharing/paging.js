// Turns the "Show more photos" link into endless scrolling. Dispatches `pageappended` on #sections.

const PRELOAD_MARGIN = '200px';

const sections = document.getElementById('sections');
const nextPageLink = document.getElementById('next-page');
const observer = new IntersectionObserver(
  (entries) => entries.some((entry) => entry.isIntersecting) && loadNextPage(),
  { rootMargin: PRELOAD_MARGIN },
);
let isLoading = false;

const appendSection = (section) => {
  const lastSection = sections.lastElementChild;
  if (lastSection.dataset.sectionKey === section.dataset.sectionKey) {
    lastSection.querySelector('.grid').append(...section.querySelector('.grid').children);
  } else {
    sections.append(section);
  }
};

const appendPage = (page) => {
  page.querySelectorAll('#sections > section').forEach(appendSection);
  observer.unobserve(nextPageLink);
  const nextPageUrl = page.getElementById('next-page')?.getAttribute('href');
  if (nextPageUrl) {
    nextPageLink.href = nextPageUrl;
    observer.observe(nextPageLink);
  } else {
    nextPageLink.remove();
  }
  sections.dispatchEvent(new Event('pageappended'));
};

const loadNextPage = async () => {
  if (isLoading || !nextPageLink.isConnected) {
    return;
  }
  isLoading = true;
  try {
    const response = await fetch(nextPageLink.href);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    if (page.getElementById('sections')) {
      appendPage(page);
    } else if (response.status < 500) {
      // The link was revoked, expired or given a new password; a reload shows which.
      location.reload();
    }
  } catch {
    // After a network failure, nextPageLink remains as an ordinary link to the same page.
  } finally {
    isLoading = false;
  }
};

if (nextPageLink) {
  observer.observe(nextPageLink);
  sections.addEventListener('pagerequested', loadNextPage);
}
