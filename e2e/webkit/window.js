// A browser for WebKitWebDriver to drive, run by gjs. WebKit's own keeps nothing on disk while it is automated.
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';

const [profile] = ARGV;
Gtk.init(null);
const context = WebKit.WebContext.new_with_website_data_manager(
  new WebKit.WebsiteDataManager({ baseDataDirectory: profile, baseCacheDirectory: profile }),
);
context.set_automation_allowed(true);
context.connect('automation-started', (_context, session) => {
  const about = new WebKit.ApplicationInfo();
  about.set_name('gjs');
  session.set_application_info(about);
  session.connect('create-web-view', () => view);
  session.connect('will-close', () => Gtk.main_quit());
});

const view = new WebKit.WebView({ webContext: context, isControlledByAutomation: true });
const window = new Gtk.Window({ defaultWidth: 800, defaultHeight: 900, child: view });
view.connect('close', () => window.destroy());
window.show_all();
Gtk.main();
