type Source = { title: string; citation: string; url: string };

/** `method` says what the app does, and which parts are its own choice rather than a source's. */
type SourceTopic = { title: string; method: string; sources: Source[] };

const HELMS_2014: Source = {
  title:
    "Evidence-based recommendations for natural bodybuilding contest preparation: nutrition and supplementation",
  citation: "Helms, Aragon and Fitschen. J Int Soc Sports Nutr 2014;11:20",
  url: "https://doi.org/10.1186/1550-2783-11-20",
};

export const SOURCE_TOPICS: SourceTopic[] = [
  {
    title: "Starting calories",
    method:
      "What you burn at rest comes from the Mifflin–St Jeor equation. We multiply it by an activity level, as the FAO report does. Our three levels, and the mean of both sexes for “Other”, are our own choice.",
    sources: [
      {
        title: "A new predictive equation for resting energy expenditure in healthy individuals",
        citation: "Mifflin, St Jeor and others. Am J Clin Nutr 1990;51:241–247",
        url: "https://doi.org/10.1093/ajcn/51.2.241",
      },
      {
        title: "Human energy requirements, section 5.4",
        citation: "Joint FAO/WHO/UNU Expert Consultation, Rome, 2001",
        url: "https://www.fao.org/4/y5686e/y5686e08.htm",
      },
    ],
  },
  {
    title: "Protein",
    method:
      "We suggest 2 g a day for each kg you weigh, and offer 1.6 to 2.4 g. For most people who train, 1.4 to 2 g is enough; athletes losing weight are advised 1.6 to 2.4 g.",
    sources: [
      {
        title: "International Society of Sports Nutrition Position Stand: protein and exercise",
        citation: "Jäger and others. J Int Soc Sports Nutr 2017;14:20",
        url: "https://doi.org/10.1186/s12970-017-0177-8",
      },
      {
        title: "Protein Recommendations for Weight Loss in Elite Athletes",
        citation: "Hector and Phillips. Int J Sport Nutr Exerc Metab 2018;28:170–177",
        url: "https://doi.org/10.1123/ijsnem.2017-0273",
      },
    ],
  },
  {
    title: "Losing weight",
    method:
      "The guideline, written for overweight adults, names deficits of 500 or 750 kcal and intakes from 1,200 kcal a day. We add a gentler 250 kcal, and stay within 1% of your weight a week to keep muscle.",
    sources: [
      {
        title: "2013 AHA/ACC/TOS Guideline for the Management of Overweight and Obesity in Adults",
        citation: "Jensen and others. J Am Coll Cardiol",
        url: "https://doi.org/10.1016/j.jacc.2013.11.004",
      },
      HELMS_2014,
    ],
  },
  {
    title: "Gaining weight",
    method:
      "We add 250 or 500 kcal a day. The review advises a surplus of about 10 to 20%, and less for advanced lifters.",
    sources: [
      {
        title: "Nutrition Recommendations for Bodybuilders in the Off-Season: A Narrative Review",
        citation: "Iraki, Fitschen, Espinar and Helms. Sports 2019;7:154",
        url: "https://doi.org/10.3390/sports7070154",
      },
    ],
  },
  {
    title: "Fat and carbs",
    method: "Fat gets 25% of your calories, within the advised 15 to 30%. Carbs get the rest.",
    sources: [HELMS_2014],
  },
  {
    title: "Trend, expenditure and target date",
    method:
      "Each day your trend moves a tenth of the way to your weight. Expenditure is what you ate, less 7,700 kcal for each kg that the trend gained. That figure is a rule of thumb which varies with body fat, so dates are rough.",
    sources: [
      {
        title: "The Hacker’s Diet: Pencil and Paper",
        citation: "John Walker",
        url: "https://www.fourmilab.ch/hackdiet/e4/pencilpaper.html",
      },
      {
        title: "What is the required energy deficit per unit weight loss?",
        citation: "Hall. Int J Obes 2008;32:573–576",
        url: "https://doi.org/10.1038/sj.ijo.0803720",
      },
    ],
  },
  {
    title: "When we plan no deficit",
    method:
      "Paediatricians advise against dieting for teenagers, and a BMI under 18.5 is underweight. We suggest no deficit if you may be under 18, or at such a BMI.",
    sources: [
      {
        title: "Preventing Obesity and Eating Disorders in Adolescents",
        citation: "Golden, Schneider and Wood. Pediatrics 2016;138:e20161649",
        url: "https://doi.org/10.1542/peds.2016-1649",
      },
      {
        title: "Adult BMI Categories",
        citation: "US Centers for Disease Control and Prevention",
        url: "https://www.cdc.gov/bmi/adult-calculator/bmi-categories.html",
      },
    ],
  },
];
