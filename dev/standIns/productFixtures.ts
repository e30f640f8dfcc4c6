/** Invented products in the shape of Open Food Facts records. */
export const PRODUCT_FIXTURES = {
  skyr: {
    code: "2000000000015",
    product_name: "Vanilla skyr",
    brands: "Fjordvik, Fjordvik Dairy",
    serving_quantity: 150,
    nutriments: {
      "energy-kcal_100g": 74,
      proteins_100g: 10.4,
      carbohydrates_100g: 7.5,
      fat_100g: 0.2,
    },
  },
  proteinBar: {
    code: "2000000000022",
    product_name: "Peanut &amp; caramel protein bar",
    brands: "Ironleaf",
    serving_quantity: "60",
    nutriments: {
      energy_100g: "1540",
      proteins_100g: "33.3",
      carbohydrates_100g: "34",
      polyols_100g: "27",
      fat_100g: "14.5",
    },
  },
  proteinPudding: {
    code: "20000035",
    product_name: "",
    product_name_en: "Chocolate protein pudding",
    brands: "Fjordvik",
    serving_quantity: 200,
    nutriments: { "energy-kcal_100g": 76, proteins_100g: 10 },
  },
  proteinShake: {
    code: "0042000001007",
    product_name: "Strawberry protein shake",
    brands: "Ironleaf",
    serving_quantity: 330,
    nutriments: {
      "energy-kcal_100g": 52,
      proteins_100g: 7.6,
      "carbohydrates-total_100g": 4.6,
      fat_100g: 0.3,
    },
  },
  withoutProtein: {
    code: "2000000000046",
    product_name: "Cloudy lemonade",
    brands: "Orchard Lane",
    serving_quantity: 330,
    nutriments: { "energy-kcal_100g": 42, carbohydrates_100g: 10.2, fat_100g: 0 },
  },
  doubtfulCalories: {
    code: "2000000000053",
    product_name: "Oat biscuits",
    brands: "Orchard Lane",
    serving_quantity: 25,
    nutriments: { "energy-kcal_100g": 115, proteins_100g: 8, carbohydrates_100g: 64, fat_100g: 19 },
  },
};

export const UNKNOWN_BARCODE = "2000000000992";
