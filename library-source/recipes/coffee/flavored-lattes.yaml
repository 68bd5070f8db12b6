- id: vanilla-latte
  name: Vanilla Latte
  sourceId: traditional
  tags: [Latte, Hot, Sweet, Espresso]
  glass: Mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: vanilla syrup, amount: 20, unit: ml }
    - { name: milk, amount: 240, unit: ml }
  steps:
    - Measure the vanilla syrup into a mug and pull the espresso onto it.
    - Swirl the mug until no syrup clings to the bottom.
    - Steam the milk to a fine, shiny foam at 62°C (145°F) and pour it in, slowly at first and faster toward the rim.
  servingTip: A blueberry scone or a finger of shortbread suits its custardy sweetness.
  info: Vanilla makes milk seem sweeter than it is, so try this amount of syrup before adding more. If you have none, sugar and a few drops of vanilla extract dissolve readily in the hot shot.
  illustrationSpec:
    colors: ['#DFBC90', '#C79A66']
    texture: creamy
    topping: latte-art
    effects: [steam]

- id: caramel-macchiato
  name: Caramel Macchiato
  sourceId: traditional
  tags: [Latte, Sweet, Hot, Modern classic]
  glass: Glass mug
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: caramel sauce, amount: 1, unit: tbsp, note: At room temperature }
    - { name: milk, amount: 220, unit: ml }
    - { name: vanilla syrup, amount: 15, unit: ml }
  steps:
    - Put the vanilla syrup in the bottom of a glass mug.
    - Steam the milk to 65°C (150°F), making a foam firm enough to carry the sauce, and pour it onto the syrup.
    - Pour the espresso through one spot in the foam, where it will leave a brown mark.
    - Crisscross the top with thin lines of caramel sauce from a squeeze bottle or the tip of a spoon.
  servingTip: Leave it unstirred, so that it moves from caramel and coffee at the top to sweet vanilla milk at the bottom.
  info: The surprise in this Starbucks creation is that the syrup is vanilla and the only caramel is the drizzle. It is built like a latte macchiato, with the coffee going in after the milk.
  illustrationSpec:
    colors: ['#A56A34', '#D8AE7A', '#F4E4C8']
    texture: creamy
    topping: foam
    drizzle: caramel
    effects: [steam]

- id: pumpkin-spice-latte
  name: Pumpkin Spice Latte
  aliases: [PSL]
  sourceId: traditional
  tags: [Latte, Fall, Spiced, Hot, Modern classic]
  glass: Glass mug
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: pumpkin purée, amount: 2, unit: tbsp }
    - { name: pumpkin pie spice, amount: 0.5, unit: tsp, note: Plus more for dusting }
    - { name: milk, amount: 220, unit: ml }
    - { name: brown sugar, amount: 1, unit: tbsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: whipped cream, amount: 25, unit: g, note: To top, isOptional: true }
  steps:
    - Stir the pumpkin purée and pumpkin pie spice in a small pan over medium heat for 2 minutes, until the paste darkens and smells like pie.
    - Add the brown sugar, let it melt, then whisk in the milk and heat until steaming.
    - Off the heat, add the vanilla and whisk hard for 30 seconds to raise a froth.
    - Pour over the espresso in a mug and finish with the whipped cream and a pinch more spice.
  servingTip: Keep a spoon in the mug, because real pumpkin settles as you drink.
  info: Cooking the purée first gets rid of its raw squash taste. Buy plain pumpkin, not pie filling, and freeze the rest of the can in an ice cube tray for later lattes.
  illustrationSpec:
    colors: ['#E2A662', '#C67C36']
    texture: creamy
    topping: whipped-cream
    dusting: cinnamon
    effects: [steam]

- id: white-chocolate-mocha
  name: White Chocolate Mocha
  aliases: [White Mocha]
  sourceId: traditional
  tags: [Latte, Chocolate, Sweet, Hot]
  glass: Mug
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: white chocolate, amount: 35, unit: g, note: Finely chopped }
    - { name: milk, amount: 210, unit: ml }
    - { name: salt, unit: to_taste, isOptional: true }
    - { name: whipped cream, amount: 20, unit: g, note: To top, isOptional: true }
  steps:
    - Heat the milk in a small pan until wisps of steam rise, then take it off the burner.
    - Drop in the white chocolate and a few grains of salt, wait 1 minute, and whisk until smooth and foamy.
    - Pull the espresso into a mug, pour the milk over it and add the whipped cream.
  servingTip: A handful of raspberries on the side gives it the tartness it lacks.
  info: Choose a bar that lists cocoa butter, since white baking chips are made to hold their shape and leave waxy specks. White chocolate scorches easily, so it melts away from the heat.
  illustrationSpec:
    colors: ['#E8CDA6', '#D2AA78']
    texture: creamy
    topping: whipped-cream
    effects: [steam]

- id: peppermint-mocha
  name: Peppermint Mocha
  sourceId: traditional
  tags: [Latte, Holiday, Chocolate, Hot, Winter]
  glass: Mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: dark chocolate, amount: 25, unit: g, note: Grated }
    - { name: peppermint syrup, amount: 15, unit: ml }
    - { name: milk, amount: 210, unit: ml }
    - { name: whipped cream, amount: 25, unit: g, note: To top, isOptional: true }
    - { name: candy cane, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Set a pinch of the chocolate aside, put the rest in a warm mug and pull the espresso over it.
    - Stir until melted, then mix in the peppermint syrup.
    - Steam the milk to 65°C (150°F) and add it gradually, stirring so that the chocolate lifts off the bottom.
    - Pile on the whipped cream, sprinkle with the saved chocolate and hook the candy cane over the rim.
  servingTip: Use the candy cane as a stirrer, and the drink gets mintier as you go.
  info: Dark chocolate keeps this December favorite closer to an after-dinner mint than to toothpaste. Peppermint extract can replace the syrup, but add it by the drop, with a little sugar.
  illustrationSpec:
    colors: ['#87553A', '#532D1C']
    texture: creamy
    topping: whipped-cream
    dusting: chocolate
    garnishes: [candy-cane]
    effects: [steam]

- id: hazelnut-latte
  name: Hazelnut Latte
  sourceId: traditional
  tags: [Latte, Nutty, Hot, Espresso]
  glass: Coffee cup
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: hazelnut syrup, amount: 15, unit: ml }
    - { name: milk, amount: 200, unit: ml }
    - {
        name: hazelnuts,
        amount: 1,
        unit: tsp,
        note: 'Finely chopped, to garnish',
        isOptional: true,
      }
  steps:
    - Toast the hazelnuts in a dry pan for 3 minutes, shaking it often, until golden.
    - Add the hazelnut syrup to the cold milk and steam them together to 62°C (145°F), so that the foam is flavored too.
    - Pull the espresso into a wide cup and pour the milk over it.
    - Sprinkle the nuts in a line across the foam.
  servingTip: With a pain au chocolat, the pair tastes like gianduja.
  info: Hazelnut echoes flavors that roasting already puts in coffee, above all in Brazilian beans. Some syrups are made with real nuts and some are not, so read the label for a guest with an allergy.
  illustrationSpec:
    colors: ['#CFA171', '#B27E4A']
    texture: creamy
    topping: foam
    dusting: nuts
    effects: [steam]

- id: gingerbread-latte
  name: Gingerbread Latte
  sourceId: traditional
  tags: [Latte, Holiday, Spiced, Hot, Winter]
  glass: Glass mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: molasses, amount: 2, unit: tsp }
    - { name: ground ginger, amount: 0.25, unit: tsp }
    - { name: milk, amount: 220, unit: ml }
    - { name: brown sugar, amount: 1, unit: tsp }
    - { name: ground cinnamon, amount: 0.125, unit: tsp }
    - { name: whipped cream, amount: 25, unit: g, note: To top, isOptional: true }
    - { name: nutmeg, unit: to_taste, note: For dusting, isOptional: true }
    - { name: speculoos cookie, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Work the molasses, brown sugar, ginger and cinnamon into a paste in the bottom of a mug.
    - Add the hot espresso and stir until the paste dissolves, then give the spices 1 minute to soften.
    - Steam the milk on its own to 62°C (145°F), since molasses can curdle it over heat, and pour it in.
    - Top with the whipped cream, grate on some nutmeg and stand the cookie in the cream.
  servingTip: Make a round while holiday cookies are in the oven and the spice jars are already out.
  info: Molasses is what makes this taste of gingerbread and not just of ginger. Use a mild one, because blackstrap is bitter and salty next to espresso.
  illustrationSpec:
    colors: ['#C58B50', '#9C5F2B']
    texture: creamy
    topping: whipped-cream
    dusting: nutmeg
    garnishes: [speculoos]
    effects: [steam]

- id: lavender-latte
  name: Lavender Latte
  sourceId: traditional
  tags: [Latte, Floral, Hot]
  glass: Coffee cup
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: espresso, amount: 45, unit: ml }
    - { name: dried lavender, amount: 0.5, unit: tsp, note: Plus a sprig to garnish }
    - { name: milk, amount: 210, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
  steps:
    - Warm the milk with the lavender to about 70°C (160°F), cover, and leave off the heat for 4 minutes.
    - Strain out the buds and froth the milk with a handheld frother for 20 seconds.
    - Dissolve the honey in the hot espresso in a cup.
    - Pour in the scented milk and lay the sprig across the rim.
  servingTip: Serve it on a spring morning with a slice of lemon loaf.
  info: Lavender should arrive as a scent at the end of the sip, and a longer steep tips it into soap. The drink stays coffee-colored; purple versions get their shade from dye.
  illustrationSpec:
    colors: ['#DCBD9C', '#C39C74']
    texture: creamy
    topping: foam
    garnishes: [lavender]
    effects: [steam]

- id: cafe-miel
  name: Café Miel
  aliases: [Honey Cinnamon Latte, Café con Miel]
  sourceId: traditional
  tags: [Latte, Spiced, Sweet, Hot]
  glass: Glass mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: ground cinnamon, amount: 0.25, unit: tsp }
    - { name: milk, amount: 180, unit: ml }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir most of the ground cinnamon into the honey in a mug, which keeps it from floating in dry clumps later.
    - Pull the espresso on top and stir until the spoon comes out clean.
    - Steam the milk to 60°C (140°F) and pour it in.
    - Dust with the remaining cinnamon and add the cinnamon stick.
  servingTip: Try it with toast and a few slices of salty Manchego.
  info: Miel is Spanish for honey, and the kind you use shows clearly. Orange blossom is light and perfumed, while chestnut honey makes a darker, faintly bitter cup.
  illustrationSpec:
    colors: ['#D9AC74', '#C48A3C']
    texture: creamy
    topping: foam
    dusting: cinnamon
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: maple-oat-latte
  name: Maple Oat Latte
  sourceId: original
  tags: [Latte, Plant-based, Hot, Fall, Breakfast]
  glass: Mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: oat milk, amount: 220, unit: ml, note: Barista style }
    - { name: maple syrup, amount: 2, unit: tsp, note: Dark }
    - { name: salt, unit: to_taste, isOptional: true }
  steps:
    - Stir the maple syrup and a tiny pinch of salt into the espresso in a mug.
    - Shake the carton well, then steam the oat milk with a little more air than dairy needs, stopping at 57°C (135°F).
    - Rest the pitcher for 20 seconds, swirl the foam back in and pour.
  servingTip: It tastes like a bowl of oatmeal and is very good with a baked apple or a pecan bun.
  info: Oat milk is sweet already, so a little maple goes far. Barista versions have added fat and an acidity regulator, which help them foam and keep them from splitting in coffee.
  illustrationSpec:
    colors: ['#D5AE7C', '#B98850']
    texture: creamy
    topping: latte-art
    effects: [steam]

- id: pistachio-latte
  name: Pistachio Latte
  sourceId: traditional
  tags: [Latte, Nutty, Hot, Creamy]
  glass: Glass mug
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: espresso, amount: 45, unit: ml }
    - { name: pistachios, amount: 25, unit: g, note: 'Shelled, unsalted' }
    - { name: milk, amount: 240, unit: ml, note: Cold }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: salt, unit: to_taste, isOptional: true }
  steps:
    - Chop a few of the pistachios for the top. Blend the rest with the milk, sugar and a pinch of salt for 1 minute, until pale green.
    - Pass through a fine sieve into a pan and heat to 65°C (150°F), whisking all the while so that it foams and does not catch.
    - Pour into a glass mug and add the espresso slowly, leaving some green showing below.
    - Scatter the chopped nuts over the foam.
  servingTip: Pair it with something sharp, such as an apricot or sour cherry pastry.
  info: Most pistachio syrups taste mainly of almond, while the nuts themselves make a buttery, gently savory milk. Heat it in a pan, because the fine particles can clog a steam wand.
  illustrationSpec:
    colors: ['#B98F5C', '#CFD69A']
    texture: creamy
    topping: foam
    dusting: pistachio
    effects: [steam]

- id: eggnog-latte
  name: Eggnog Latte
  sourceId: traditional
  tags: [Latte, Holiday, Creamy, Hot]
  glass: Mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: eggnog, amount: 140, unit: ml, note: 'Pasteurized, alcohol-free' }
    - { name: milk, amount: 70, unit: ml }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
  steps:
    - Thin the eggnog with the milk in a small pan.
    - Whisk over medium-low heat for about 3 minutes, until frothy and no hotter than 60°C (140°F), or the egg may turn grainy.
    - Pour onto the espresso in a mug and grate nutmeg generously over the top.
  servingTip: Use up the carton this way on Christmas morning, with toasted panettone.
  info: Store-bought eggnog brings its own sugar, spice and body, so no syrup is needed. On its own it is too thick to foam, which is the reason for the milk.
  illustrationSpec:
    colors: ['#E8C88E', '#D0A262']
    texture: creamy
    topping: foam
    toppingColor: '#FAEDC4'
    dusting: nutmeg
    effects: [steam]

- id: dirty-chai
  name: Dirty Chai
  aliases: [Dirty Chai Latte]
  sourceId: traditional
  tags: [Latte, Spiced, Hot, Espresso]
  glass: Glass mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: chai concentrate, amount: 120, unit: ml }
    - { name: espresso, amount: 30, unit: ml }
    - { name: milk, amount: 150, unit: ml }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
    - { name: star anise, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Steam the chai concentrate and milk in one pitcher until foamy and 65°C (150°F).
    - Fill a mug with the spiced milk, then pour the espresso through the foam to muddy it.
    - Shake a little cinnamon over the stain and float the star anise beside it.
  servingTip: Good on a slow, gray afternoon with an oatmeal cookie.
  info: The espresso gives sweet chai a bitter, roasty backbone. Resist making it a double, which buries the cardamom, and remember that the tea brings caffeine of its own.
  illustrationSpec:
    colors: ['#A8703F', '#CFA070']
    texture: creamy
    topping: foam
    dusting: cinnamon
    garnishes: [star-anise]
    effects: [steam]

- id: spanish-latte
  name: Spanish Latte
  sourceId: traditional
  tags: [Latte, Sweet, Creamy, Hot]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: sweetened condensed milk, amount: 22.5, unit: ml }
    - { name: milk, amount: 180, unit: ml }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Spoon the condensed milk into a heatproof glass and brew the espresso over it.
    - Stir until the two turn an even toffee color, scraping the corners of the glass.
    - Steam the milk lightly to 60°C (140°F), pour it in and add a trace of cinnamon.
  servingTip: In hot weather, skip the steaming and pour the sweetened espresso over cold milk and ice.
  info: You are more likely to find this name on a menu in Riyadh, Dubai or Manila than in Spain. Condensed milk gives it a cooked, fudgy sweetness and more body than any syrup.
  illustrationSpec:
    colors: ['#C99B68', '#E9D0A4']
    texture: creamy
    topping: foam
    dusting: cinnamon
    effects: [steam]

- id: salted-caramel-mocha
  name: Salted Caramel Mocha
  sourceId: traditional
  tags: [Latte, Chocolate, Dessert, Hot]
  glass: Glass mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: caramel sauce, amount: 2, unit: tbsp }
    - { name: cocoa powder, amount: 2, unit: tsp }
    - { name: milk, amount: 200, unit: ml }
    - { name: coarse salt, unit: to_taste, note: Flaky if possible }
    - { name: whipped cream, amount: 25, unit: g, note: To top, isOptional: true }
  steps:
    - Whisk the cocoa into the hot espresso in a mug, then add most of the caramel sauce and a small pinch of salt.
    - Heat and froth the milk to 65°C (150°F) and stir it in.
    - Taste. If it is only sweet, add salt a few flakes at a time until the caramel stands out.
    - Add the whipped cream, zigzag the remaining caramel over it and crumble on a last bit of salt.
  servingTip: Treat it as dessert, with a few pretzels for scooping up the cream.
  info: Unsweetened cocoa leaves the caramel to do all the sweetening, so both flavors stay distinct. If your sauce is salted already, put salt only on the top.
  illustrationSpec:
    colors: ['#A56C3E', '#6E3F20']
    texture: creamy
    topping: whipped-cream
    drizzle: caramel
    effects: [steam]

- id: butter-coffee
  name: Butter Coffee
  aliases: [Bulletproof Coffee]
  sourceId: traditional
  tags: [Brewed, Creamy, Hot, Breakfast]
  glass: Mug
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: coffee, amount: 270, unit: ml, note: Hot }
    - { name: butter, amount: 1, unit: tbsp, note: Unsalted }
    - { name: coconut oil, amount: 1, unit: tsp }
  steps:
    - Pour the coffee into a blender, no more than half full, and add the butter and coconut oil.
    - Open the lid's vent and hold a folded towel over it. Never use a sealed bullet-style cup, which steam can burst open.
    - Start on low, then blend on high for 20 seconds, until the coffee is as pale as a latte and has a thick head.
    - Pour into a well-warmed mug.
  servingTip: Drink it while it is hot, since the fat separates again as it cools.
  info: Stirred in, butter only makes an oil slick, but a blender breaks it into droplets as fine as those in cream. The result is silky and unsweetened, with a faint taste of coconut.
  illustrationSpec:
    colors: ['#D2A669', '#B48243']
    texture: creamy
    topping: foam
    toppingColor: '#F0DDB2'
    effects: [steam]
